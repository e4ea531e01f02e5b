export { List } from "../platform/List";
export type { ListHandle } from "../platform/list-props";
export { Avatar } from "./Avatar";
export { Banner } from "./Banner";
export { Button } from "./Button";
export { DialogsProvider, useDialogs } from "./Dialogs";
export { ChoiceField, Field } from "./Field";
export { FLOATING_CLEARANCE, FloatingButton } from "./FloatingButton";
export { FormError, FormField, refusalAt, useDiscardGuard, useSchemaForm } from "./form";
export {
  formatCount,
  formatDay,
  formatDayAndTime,
  formatRecent,
  formatTime,
  isolate,
  joinFacts,
  matches,
  plural,
} from "./format";
export { HeaderBar, HeaderStripContext } from "./Header";
export { Icon, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { Badge, Capsule, Chip } from "./labels";
export { Column, Row, Stack, useLargeType, useWide } from "./layout";
export { CheckboxRow, ListRow, SectionHeader, SwitchRow } from "./rows";
export { Screen, WaitingScreen } from "./Screen";
export { Sheet } from "./Sheet";
export { EmptyState, Loading, QueryView } from "./states";
export { Text } from "./Text";
export { SearchField } from "./TextField";
export { Touchable } from "./Touchable";

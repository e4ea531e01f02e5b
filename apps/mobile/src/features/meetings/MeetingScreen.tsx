import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function MeetingScreen(): ReactElement {
  return <Screen title="Meeting">{null}</Screen>;
}

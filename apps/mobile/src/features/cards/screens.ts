// Loaded as one piece: what two separate pieces share, here the phone number tables, would join the web's first load.
export { MemberScreen } from "../members/MemberScreen";
export { CardSetupScreen } from "./CardSetupScreen";
export { EditCardScreen } from "./EditCardScreen";
export { MyCardsScreen } from "./MyCardsScreen";

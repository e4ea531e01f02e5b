// One lazy bundle for all three: code that separate bundles share would join the web app's first load.
export { BoardScreen } from "../whiteboard/BoardScreen";
export { CallScreen } from "./CallScreen";
export { OngoingCall } from "./OngoingCall";

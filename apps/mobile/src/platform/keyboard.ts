export { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

export const dismissOnScroll = "on-drag";

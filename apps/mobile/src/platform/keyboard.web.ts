// A browser moves the page for its keyboard, and the native library would add Reanimated to the first load.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native";

/** A browser would take the focus from the field on any scroll, such as when typing shortens the list. */
export const dismissOnScroll = "none";

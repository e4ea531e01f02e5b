import type { TextProps } from "react-native";

/** The props of a `Text` that is a picture, such as initials. */
export const drawnText = (text: string): TextProps => ({ children: text });

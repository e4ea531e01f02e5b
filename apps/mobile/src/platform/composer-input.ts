import type { TextInputProps } from "react-native";

/** What a growing message field needs beyond `multiline`. On a phone, Return starts a new line. */
export const composerInput = (_send: () => void): TextInputProps => ({});

import type { TextInputProps } from "react-native";

/** What a growing message field needs beyond `multiline`. On a phone, Return starts a new line. */
export const composerInput = (_send: () => void): TextInputProps => ({});

/** For what is around the Send button, so that the keyboard stays up. On a phone it does anyway. */
export const keepsFocus: object = {};

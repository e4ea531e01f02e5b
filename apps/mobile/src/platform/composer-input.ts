import type { TextInputProps } from "react-native";

/** What a growing message field needs beyond `multiline`. On a phone, Return starts a new line. */
export const composerInput = (_send: () => void): TextInputProps => ({});

/** What the view around the Send button needs so that the keyboard stays up. On a phone it does anyway. */
export const aroundSend = (_send: () => void): object => ({});

import type * as native from "./composer-input";

const growsWithText: object = { fieldSizing: "content", outlineStyle: "none" };

/** Enter sends, unless Shift is held or it is confirming an input method's candidate. */
export const composerInput: typeof native.composerInput = (send) => ({
  numberOfLines: 1,
  style: growsWithText,
  onKeyPress(event) {
    const key: unknown = event.nativeEvent;
    if (!(key instanceof KeyboardEvent) || key.key !== "Enter" || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    send();
  },
});

export const keepsFocus: typeof native.keepsFocus = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

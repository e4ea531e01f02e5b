import type { MouseEvent, TouchEvent } from "react";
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

/** The mouse events that a browser makes up after a touch come a frame late, and would take the field's focus. */
export const aroundSend: typeof native.aroundSend = (send) => ({
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
  onTouchEnd(event: TouchEvent) {
    const { clientX = -1, clientY = -1 } = event.changedTouches[0] ?? {};
    if (!event.cancelable || !event.currentTarget.contains(document.elementFromPoint(clientX, clientY))) return;
    event.preventDefault();
    send();
  },
});

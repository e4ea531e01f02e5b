/** Phones move the focus and handle keys by themselves. */
export const supportKeyboard = (): void => {};

/** Props for a surface that only a finger or a mouse can press. */
export const pointerOnly: object = {};

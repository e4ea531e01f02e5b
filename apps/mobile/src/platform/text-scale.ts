/** What the app must multiply its type by. A phone applies its own text size to every font. */
export const textScale: number = 1;

/** Styles are in pixels, which a browser's font size would not reach. */
export const textScale: number = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

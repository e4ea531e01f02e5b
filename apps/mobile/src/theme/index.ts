export { themedStyles, useColors } from "./colors";
export { radius, size, space, typeScale } from "./metrics";
export { type Colors, tileColors } from "./palette";
export { systemFont, ThemeProvider } from "./ThemeProvider";

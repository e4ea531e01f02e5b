import type { ReactElement, ReactNode } from "react";
import { Platform, useColorScheme } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  ThemeProvider as PaperTheme,
} from "react-native-paper";
import { ColorsContext } from "./colors";
import { type Colors, darkColors, lightColors } from "./palette";

export const systemFont = Platform.select({ android: "sans-serif", default: "System" });

const fonts = configureFonts({
  config: { fontFamily: systemFont, letterSpacing: 0 },
});

const paperTheme = (base: MD3Theme, colors: Colors): MD3Theme => ({
  ...base,
  fonts,
  roundness: 2,
  colors: {
    ...base.colors,
    primary: colors.accent,
    onPrimary: colors.onFill,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.field,
    surfaceDisabled: colors.pressed,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    onSurfaceDisabled: colors.muted,
    outline: colors.border,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
  },
});

const lightPaper = paperTheme(MD3LightTheme, lightColors);
const darkPaper = paperTheme(MD3DarkTheme, darkColors);

/** Follows the system's scheme, unless `dark` holds it: a meeting room is always dark. */
export function ThemeProvider({ dark, children }: { dark?: boolean; children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === "dark" || dark;
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <PaperTheme theme={isDark ? darkPaper : lightPaper}>{children}</PaperTheme>
    </ColorsContext>
  );
}

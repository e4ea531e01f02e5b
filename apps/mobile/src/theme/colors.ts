import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type Colors, darkColors, lightColors } from "./palette";

export const ColorsContext = createContext(lightColors);

export const useColors = (): Colors => use(ColorsContext);

/** Builds a style sheet once per colour scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? dark : light;
  };
}

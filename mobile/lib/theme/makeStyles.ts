import { StyleSheet } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { palettes, type Palette } from "./palettes";

/** Builds a style sheet once for each theme and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(palettes.dark)),
    light: StyleSheet.create(build(palettes.light)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}

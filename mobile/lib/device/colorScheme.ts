import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import { palettes, type ThemeName } from "@/lib/theme/palettes";

/** Makes the system's own parts (keyboard, date picker, window) follow the app's theme. */
export function applyColorScheme(name: ThemeName): void {
  Appearance.setColorScheme(name);
  void setBackgroundColorAsync(palettes[name].ground);
}

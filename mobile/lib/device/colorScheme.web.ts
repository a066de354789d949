import { palettes, type ThemeName } from "@/lib/theme/palettes";

export function applyColorScheme(name: ThemeName): void {
  document.documentElement.style.colorScheme = name;
  document.documentElement.style.backgroundColor = palettes[name].ground;
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";

import { applyColorScheme } from "@/lib/device/colorScheme";
import { palettes, type Palette, type ThemeName } from "@/lib/theme/palettes";

const STORAGE_KEY = "theme";

type Theme = { name: ThemeName; colors: Palette; setTheme: (name: ThemeName) => void };

const ThemeContext = createContext<Theme>({ name: "dark", colors: palettes.dark, setTheme: () => {} });

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [name, setName] = useState<ThemeName>();

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setName(stored === "light" ? "light" : "dark"),
      () => setName("dark"),
    );
  }, []);

  useEffect(() => {
    if (name) applyColorScheme(name);
  }, [name]);

  const theme = useMemo(() => {
    const setTheme = (next: ThemeName): void => {
      setName(next);
      // With storage full, the choice still holds until the app closes.
      AsyncStorage.setItem(STORAGE_KEY, next).catch(() => {});
    };
    return name && { name, colors: palettes[name], setTheme };
  }, [name]);

  return theme ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

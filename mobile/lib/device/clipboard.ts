import { getStringAsync, setStringAsync } from "expo-clipboard";

/** Resolves to whether the text was copied. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Resolves to "" when the clipboard is empty or the user refuses access. */
export function pasteText(): Promise<string> {
  return getStringAsync().catch(() => "");
}

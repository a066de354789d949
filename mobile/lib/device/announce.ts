import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `message`, wherever its focus is. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

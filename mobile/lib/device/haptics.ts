import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function vibrate(outcome: keyof typeof FEEDBACK): void {
  // Some phones have no motor, and the screen says the same thing.
  notificationAsync(FEEDBACK[outcome]).catch(() => {});
}

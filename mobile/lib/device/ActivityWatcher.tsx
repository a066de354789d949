import type { ReactNode } from "react";
import { View } from "react-native";

export type ActivityWatcherProps = { onActivity: () => void; children: ReactNode };

/** Reports every touch in its children, without taking any from them. */
export function ActivityWatcher({ onActivity, children }: ActivityWatcherProps): ReactNode {
  return (
    <View testID="activity" style={{ flex: 1 }} onTouchStart={onActivity}>
      {children}
    </View>
  );
}

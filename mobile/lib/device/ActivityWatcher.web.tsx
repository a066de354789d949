import { useEffect, type ReactNode } from "react";

import type { ActivityWatcherProps } from "./ActivityWatcher";

export function ActivityWatcher({ onActivity, children }: ActivityWatcherProps): ReactNode {
  useEffect(() => {
    const watching = new AbortController();
    for (const event of ["pointerdown", "keydown", "wheel"]) {
      document.addEventListener(event, onActivity, { capture: true, passive: true, signal: watching.signal });
    }
    return () => watching.abort();
  }, [onActivity]);
  return children;
}

import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView } from "react-native";

/** For a `Screen`'s `scrollRef`: goes to the top when something appears there that must be seen. */
export function useScrollToTop(when: boolean): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (when) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [when]);
  return scroll;
}

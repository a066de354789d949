import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const TYPING_PAUSE_MS = 300;

/** The text as it stood at the last pause in typing. */
export function useDebounced(text: string): string {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(text);
    return () => settle.cancel();
  }, [settle, text]);
  return settled;
}

import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { createQueryClient } from "@/lib/queries";
import { useOnline } from "./SessionContext";

/** One session's cache. It is mounted anew for each sign-in, so no user sees another's data. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  const online = useOnline();
  const wasOnline = useRef(online);

  useEffect(() => {
    const waking = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => {
      waking.remove();
      client.clear();
    };
  }, [client]);

  useEffect(() => {
    if (online && !wasOnline.current) void client.invalidateQueries(undefined, { cancelRefetch: false });
    wasOnline.current = online;
  }, [client, online]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

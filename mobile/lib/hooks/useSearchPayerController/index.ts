import { isRefusal, parsePhone } from "@county-revenue/core";
import { useNavigation } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { useLocal } from "@/context/OfflineContext";
import { useApi, useOnline } from "@/context/SessionContext";
import { usePagedQuery, type Paged } from "@/lib/hooks/usePagedQuery";
import { searchPhone, withQueuedMatches, type Match } from "@/lib/offline/search";
import { queryKey } from "@/lib/queries";

const TYPING_PAUSE_MS = 300;

type Controller = {
  text: string;
  setText: (text: string) => void;
  searched: string;
  list: Paged<Match>;
  /** The server was not reached, so the matches are the phone's. */
  fromCopy: boolean;
  error: unknown;
  retry: () => unknown;
  register: () => void;
};

/** A search that found nobody starts the form, if it is plainly a phone or a name. */
function prefillFrom(text: string): { phone?: string; name?: string } {
  const phone = parsePhone(text);
  return phone ? { phone } : /\d/.test(text) ? {} : { name: text.trim() };
}

export function useSearchPayerController(then?: "newBill"): Controller {
  const api = useApi();
  const online = useOnline();
  const local = useLocal();
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const [searched, setSearched] = useState("");
  const searchSoon = useMemo(() => debounce(setSearched, TYPING_PAUSE_MS), []);
  useEffect(() => () => searchSoon.cancel(), [searchSoon]);

  const q = searched || undefined;
  const server = usePagedQuery({
    queryKey: queryKey("listPayers", { q }),
    fetchPage: (cursor) => api.listPayers({ q, cursor }),
    enabled: online,
    keepPrevious: true,
  });
  const failed = Boolean(server.error) && !isRefusal(server.error) && server.items.length === 0;
  const fromCopy = !online || failed;
  const items = useMemo(
    () => (fromCopy ? searchPhone(local, searched) : withQueuedMatches(local, server.items, searched)),
    [fromCopy, local, searched, server.items],
  );

  return {
    text,
    setText(next) {
      setText(next);
      searchSoon(next.trim());
    },
    searched,
    list: fromCopy ? { items } : { ...server, items },
    fromCopy,
    error: server.error,
    retry: server.retry,
    register: () => navigation.navigate("PayerForm", { prefill: prefillFrom(text), then }),
  };
}

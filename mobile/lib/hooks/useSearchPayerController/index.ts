import { parsePhone } from "@county-revenue/core";
import { useNavigation } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { useLocal } from "@/context/OfflineContext";
import { useApi } from "@/context/SessionContext";
import { useListOrCopy } from "@/lib/hooks/useListOrCopy";
import type { Paged } from "@/lib/hooks/usePagedQuery";
import { phoneSearch, withQueuedMatches, type Match } from "@/lib/offline/search";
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
  const local = useLocal();
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const [searched, setSearched] = useState("");
  const searchSoon = useMemo(() => debounce(setSearched, TYPING_PAUSE_MS), []);
  useEffect(() => () => searchSoon.cancel(), [searchSoon]);

  const q = searched || undefined;
  const { server, fromCopy } = useListOrCopy({
    queryKey: queryKey("listPayers", { q }),
    fetchPage: (cursor) => api.listPayers({ q, cursor }),
    keepPrevious: true,
  });
  const searchPhone = useMemo(() => (fromCopy ? phoneSearch(local) : undefined), [fromCopy, local]);
  const items = useMemo(
    () => searchPhone?.(searched) ?? withQueuedMatches(local, server.items, searched),
    [searchPhone, local, searched, server.items],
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

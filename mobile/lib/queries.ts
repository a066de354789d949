import { isApiError, type EndpointName, type Input } from "@county-revenue/core";
import { QueryClient } from "@tanstack/react-query";

const RETRY_DELAY_MS = 400;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query should fail and say so, or answer from the phone's cache, rather than wait.
        networkMode: "always",
        // A dropped connection gets one more try. A slow call has had its 15 s, and a refusal stands.
        retry: (failures, error) => failures < 1 && isApiError(error) && error.code === "unreachable",
        retryDelay: RETRY_DELAY_MS,
      },
      // By default a write made offline is held and sent on reconnect. A payment must never be.
      mutations: { networkMode: "always", retry: false },
    },
  });
}

/**
 * Every query key: the endpoint's name, then its input. Without the input it matches all of that endpoint's
 * queries. A query that holds another shape than the endpoint's answer appends a word, as in "pages".
 */
export function queryKey<Name extends EndpointName>(
  name: Name,
  input?: Partial<Input<Name>>,
): readonly unknown[] {
  return input ? [name, input] : [name];
}

/** What no bill, penalty or payment can change. Listing these means that a new query is refreshed by default. */
const UNMOVED_BY_MONEY: readonly unknown[] = [
  "listStreams",
  "listPenaltyRules",
  "listZones",
  "listUsers",
] satisfies EndpointName[];

export function refreshMoney(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ predicate: (query) => !UNMOVED_BY_MONEY.includes(query.queryKey[0]) });
}

import { canBecome, isRefusal, MINUTE_MS, type Api, type Clock, type Payment } from "@county-revenue/core";

import { createObservable, type Observable } from "@/lib/observable";
import { createPoller, type PaymentNews } from "./poller";
import { isFinished, isUnderWay, isUrgent, promptFor, resultOf, type Prompt } from "./prompt";
import type { PromptStorage } from "./storage";

/** Long enough for the server's first three questions to M-Pesa about a timed-out payment. */
export const FOLLOW_MS = 15 * MINUTE_MS;

export type NewPrompt = Pick<Prompt, "request" | "reference" | "payerName">;

type Options = {
  api: Api;
  clock: Clock;
  userId: string;
  storage: PromptStorage;
  /** Called once for each result, before any screen learns of it. */
  onResult: (payment: PaymentNews, onScreen: boolean) => void;
};

export type Tracker = Observable<readonly Prompt[]> & {
  /** Returns the way to stop. */
  start: () => () => void;
  /**
   * The only way that a prompt goes out, and only ever called by a tap. Resolves with the id of the payment
   * to show, also when no answer came. Rejects only if no prompt was sent.
   */
  send: (prompt: NewPrompt) => Promise<string>;
  /** Takes up a payment that the server has told of. */
  follow: (payment: Payment) => void;
  discard: (paymentId: string) => void;
  /** Marks a payment, and any sent for its bill from now on, as on screen until the result is called. */
  watch: (billId: string, paymentId?: string) => () => void;
  /** Asks about every prompt now, and for any that the user sent from another phone. */
  catchUp: () => void;
};

const ignore = (): void => {};

/** Follows one user's prompts to their results, whichever screen is open. */
export function createTracker({ api, clock, userId, storage, onResult }: Options): Tracker {
  const prompts = createObservable<readonly Prompt[]>([]);
  let running = false;
  let restored = Promise.resolve();
  let watched: { billId: string; paymentIds: (string | undefined)[] } | undefined;

  const find = (id: string): Prompt | undefined => prompts.get().find(({ request }) => request.id === id);
  const isOnScreen = ({ request }: Prompt): boolean => watched?.paymentIds.includes(request.id) ?? false;
  const isOwn = ({ payment }: Prompt): boolean => (payment?.collectorId ?? userId) === userId;
  const isOld = ({ sentAt }: Prompt): boolean => clock.now().getTime() - Date.parse(sentAt) > FOLLOW_MS;
  const { poll, hurry } = createPoller({
    api,
    find: (id) => (running ? find(id) : undefined),
    isOnScreen,
    put,
    record,
  });

  function put(prompt: Prompt): void {
    const all = prompts.get();
    const known = find(prompt.request.id);
    prompts.set(known ? all.map((other) => (other === known ? prompt : other)) : [prompt, ...all]);
  }

  function discard(id: string): void {
    prompts.set(prompts.get().filter(({ request }) => request.id !== id));
    storage.remove(id).catch(ignore);
  }

  function forgetStale(): void {
    for (const prompt of prompts.get()) {
      const stale = !isOwn(prompt) || (isOld(prompt) && !isUrgent(prompt));
      if (stale && !isOnScreen(prompt)) discard(prompt.request.id);
    }
  }

  function record(payment: PaymentNews): void {
    const known = find(payment.id);
    const before = known?.payment ?? null;
    // Answers can overtake each other, and an older one must not undo a result.
    if (!running || (before && before.status !== payment.status && !canBecome(before.status, payment.status)))
      return;
    const moved = before?.status !== payment.status || before.held !== payment.held;
    if (!moved && known?.contact === "answered") return;

    const prompt = promptFor(payment);
    const onScreen = isOnScreen(prompt);
    if (known && moved && resultOf(payment)) onResult(payment, onScreen);
    put({ ...prompt, seen: onScreen });
    // The server has the payment now, so a failed write loses nothing.
    (isFinished(prompt) || !isOwn(prompt) ? storage.remove(payment.id) : storage.save(prompt)).catch(ignore);
  }

  function follow(payment: Payment): void {
    record(payment);
    void poll(payment.id);
  }

  async function send(draft: NewPrompt): Promise<string> {
    await restored;
    const { id, billId } = draft.request;
    const underWay = prompts.get().find((other) => other.request.billId === billId && isUnderWay(other));
    if (underWay && (underWay.request.id !== id || underWay.contact === "sending"))
      return underWay.request.id;
    const earlier = find(id);
    if (earlier?.payment) return id;

    const prompt: Prompt = { ...draft, sentAt: clock.now().toISOString(), payment: null, contact: "sending" };
    if (watched?.billId === billId) watched.paymentIds.push(id);
    put(prompt);
    try {
      // A prompt that the phone could forget must not go out. A retried one is stored already.
      if (!earlier) await storage.save(prompt);
    } catch (error) {
      discard(id);
      throw error;
    }
    try {
      record(await api.createPayment(prompt.request));
    } catch (error) {
      // An ended session says nothing about an earlier try with this id.
      if (isRefusal(error) && error.status !== 401) {
        discard(id);
        throw error;
      }
      if (find(id) === prompt) put({ ...prompt, contact: "lost" });
    }
    hurry();
    void poll(id);
    return id;
  }

  function catchUp(): void {
    hurry();
    void restored
      .then(() => api.listPayments({ mine: true, state: "unresolved" }, { background: true }))
      .then(({ items }) =>
        items
          .filter((payment) => !isOld(promptFor(payment)))
          .reverse()
          .forEach(follow),
      )
      .catch(ignore);
  }

  return {
    get: prompts.get,
    subscribe: prompts.subscribe,
    send,
    follow,
    discard,
    catchUp,
    watch(billId, paymentId) {
      const screen = (watched = { billId, paymentIds: [paymentId] });
      hurry();
      return () => {
        if (watched === screen) watched = undefined;
        const shown = paymentId === undefined ? undefined : find(paymentId);
        if (shown && isFinished(shown)) put({ ...shown, seen: true });
      };
    },
    start() {
      running = true;
      restored = storage.load().then((stored) => {
        for (const prompt of stored.filter(({ request }) => !find(request.id))) {
          put({ ...prompt, contact: "lost" });
          void poll(prompt.request.id);
        }
      }, ignore);
      const sweep = setInterval(forgetStale, MINUTE_MS);
      return () => {
        running = false;
        clearInterval(sweep);
        hurry();
      };
    },
  };
}

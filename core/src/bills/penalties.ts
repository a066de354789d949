import { addDays, type Day } from "../calendar";
import { percentOf } from "../money";
import { invalidInput } from "../refusals";
import { type BillLedger, billStatus, outstandingPrincipal } from "./ledger";

export const PENALTY_KINDS = ["late", "non_compliance"] as const;
export const PENALTY_RULE_KINDS = ["flat", "percent"] as const;
export const MIN_REASON_LENGTH = 5;

interface LateRule {
  id: string;
  kind: (typeof PENALTY_RULE_KINDS)[number];
  /** Cents when flat, basis points when percent. */
  value: number;
  graceDays: number;
}

export interface PenaltyProposal {
  ruleId: string;
  amountCents: number;
  /** Null for a flat penalty. */
  basisPoints: number | null;
}

export function percentPenalty(bill: BillLedger, basisPoints: number): number {
  const amountCents = percentOf(outstandingPrincipal(bill), basisPoints);
  if (amountCents === 0) {
    throw invalidInput("basisPoints", "That percentage of the outstanding principal is nothing.");
  }
  return amountCents;
}

/** The late penalties that an overdue bill could be given. They are in no balance until accepted. */
export function proposePenalties(
  bill: BillLedger,
  activeRules: readonly LateRule[],
  imposed: readonly { ruleId: string | null }[],
  today: Day,
): PenaltyProposal[] {
  if (billStatus(bill, today) !== "overdue") return [];
  return activeRules
    .filter((rule) => today > addDays(bill.dueDate, rule.graceDays))
    .filter((rule) => !imposed.some((penalty) => penalty.ruleId === rule.id))
    .map((rule) => ({
      ruleId: rule.id,
      amountCents: rule.kind === "flat" ? rule.value : percentOf(outstandingPrincipal(bill), rule.value),
      basisPoints: rule.kind === "flat" ? null : rule.value,
    }))
    .filter((proposal) => proposal.amountCents > 0);
}

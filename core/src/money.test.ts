import fc from "fast-check";
import { expect, test } from "vitest";
import {
  formatKes,
  formatPercent,
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parsePercent,
  parseShillings,
  percentOf,
  roundUpToShilling,
} from "./money";

const seeded = { seed: 2026 };
const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const basisPoints = fc.integer({ min: 1, max: 10_000 });

test.each([
  ["1.15", 115],
  ["150", 15_000],
  [" 1,250.5 ", 125_050],
  ["KSh. 50", 5000],
  ["12.", 1200],
])("%j is %i cents", (typed, expected) => expect(parseShillings(typed)).toBe(expected));

test.each(["", "-5", "1.005", "1,25", "12,50.00", "1e3", "0x10", "1 2", "9".repeat(20)])(
  "%j is no amount",
  (typed) => expect(parseShillings(typed)).toBeNull(),
);

test("amounts and percentages are written as people read them", () => {
  expect([5, 125_000, -50].map(formatKes)).toEqual(["KES 0.05", "KES 1,250.00", "KES -0.50"]);
  expect([1, 1250, 1000, 10_000].map(formatPercent)).toEqual(["0.01%", "12.5%", "10%", "100%"]);
  expect(() => formatKes(0.5)).toThrow(RangeError);
});

test("whatever is written reads back exactly", () => {
  fc.assert(
    fc.property(cents, basisPoints, (amount, points) => {
      expect(parseShillings(formatKes(amount))).toBe(amount);
      expect(parseShillings(formatPlainAmount(amount))).toBe(amount);
      expect(parsePercent(formatPercent(points))).toBe(points);
    }),
    seeded,
  );
});

test("a percentage rounds half up to the cent, at any size", () => {
  expect([4, 5, 15_500].map((amount) => percentOf(amount, 1000))).toEqual([0, 1, 1550]);
  fc.assert(
    fc.property(cents, basisPoints, (amount, points) => {
      const error = BigInt(percentOf(amount, points)) * 10_000n - BigInt(amount) * BigInt(points);
      expect(error > -5000n && error <= 5000n).toBe(true);
    }),
    seeded,
  );
});

test("rounding up gives the nearest whole shilling that covers the amount", () => {
  fc.assert(
    fc.property(cents, (amount) => {
      expect(roundUpToShilling(amount)).toBe(amount + ((100 - (amount % 100)) % 100));
    }),
    seeded,
  );
});

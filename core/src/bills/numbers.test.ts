import fc from "fast-check";
import { expect, test } from "vitest";
import { makePayCode, parseAccount, parseSerialNumber, promptAccount, serialNumber } from "./numbers";

test("numbers have four digits, and five after 9999", () => {
  expect(serialNumber("BL", "2026-11-18", 1)).toBe("BL-20261118-0001");
  expect(serialNumber("RC", "2026-11-18", 10_000)).toBe("RC-20261118-10000");
});

test("a number reads back in any case and spacing, and only in its own series", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.constantFrom("", " ", " / "),
      (sequence, separator) => {
        const number = serialNumber("BL", "2026-11-18", sequence);
        const typed = number.toLowerCase().replaceAll("-", separator);
        expect(parseAccount(typed)).toEqual({ billNumber: number });
        expect(parseSerialNumber("RC", typed)).toBeNull();
      },
    ),
    { seed: 2026 },
  );
});

test("a prompt's account fits M-Pesa, has no look-alikes in its code, and names its bill again", () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), fc.integer({ min: 1, max: 99_999 }), (random, attempt) => {
      const payCode = makePayCode((limit) => random.next().value % limit);
      const account = promptAccount(payCode, attempt);
      expect(payCode).not.toMatch(/[01OIL]/);
      expect(account).toMatch(/^[A-Z0-9]{8,12}$/);
      expect(parseAccount(account.toLowerCase())).toEqual({ payCode, promptAccount: account });
      expect(parseAccount(` ${payCode} `)).toEqual({ payCode, promptAccount: null });
    }),
    { seed: 2026 },
  );
});

test.each(["", "Stall 14", "BL-20261118", "ABC23450"])("%j names no bill", (typed) =>
  expect(parseAccount(typed)).toBeNull(),
);

import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPhone, parsePhone, parseTypedPhone } from "./phone";

test.each([
  "0712345678",
  "+254712345678",
  " 0712-345 678 ",
  "\u202a+254 712\u00a0345\u2011678\u202c",
  "\u2066+254 712 345 678\u2069",
])("%j is stored as 254712345678", (typed) => expect(parseTypedPhone(typed)).toBe("254712345678"));

test.each([
  "",
  "12345",
  "712345678",
  "071234567",
  "07123456789",
  "0212345678",
  "+255712345678",
  "+2540712345678",
])("%j is refused", (typed) => expect(parsePhone(typed)).toBeNull());

test("the stored form is for the API, not for typing", () => {
  expect(parseTypedPhone("254712345678")).toBeNull();
  expect(parsePhone("254712345678")).toBe("254712345678");
});

test("any 07 or 01 number, once shown, reads back the same", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^254[17]\d{8}$/), (stored) => {
      expect(parseTypedPhone(formatPhone(stored))).toBe(stored);
    }),
    { seed: 2026 },
  );
});

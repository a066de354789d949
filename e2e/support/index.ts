import { test as base, expect, type FrameLocator, type Page } from "@playwright/test";
import { type Demo, OFFICIAL, startDemo } from "./demo";

export { COLLECTOR, type Demo, OFFICIAL } from "./demo";
export { expect };

interface Fixtures {
  /** Set with `test.use({ county: "sample" })`. An empty county has only the official and one zone. */
  county: "empty" | "sample";
  /** A demo of this test's own, so that its clock, inboxes and limits meet no other test's. */
  demo: Demo;
  /**
   * Console errors fail a test. Chromium also logs each refused or failed request as one,
   * so a test that causes these pushes a pattern here, such as /status of 409/.
   */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  county: ["empty", { option: true }],

  async demo({ county }, provide) {
    const demo = await startDemo({ empty: county === "empty" });
    await provide(demo);
    await demo.stop();
  },

  baseURL: ({ demo }, provide) => provide(demo.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  expectedErrors: ({}, provide) => provide([]),

  async context({ context, expectedErrors }, provide) {
    const errors: string[] = [];
    context.on("weberror", (failure) => errors.push(String(failure.error().stack)));
    context.on("console", (message) => {
      if (message.type() === "error") errors.push(`${message.text()} (${message.location().url})`);
    });
    await provide(context);
    const unexpected = errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    expect(unexpected, "console errors").toEqual([]);
  },
});

/** Signs in on the Sign-in screen that is showing, on a page or in the sandbox's frame, and waits for Home. */
export async function signIn(app: Page | FrameLocator, demo: Demo, email = OFFICIAL) {
  await app.getByRole("textbox", { name: "Work email" }).fill(email);
  const code = await demo.codeAfter(email, () => app.getByRole("button", { name: "Send code" }).click());
  await app.getByRole("textbox", { name: "One-time code" }).fill(code);
  await app.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(app.getByRole("tab", { name: "Home" })).toBeVisible();
}

export async function openApp(page: Page, demo: Demo, email = OFFICIAL) {
  await page.goto("/app");
  await signIn(page, demo, email);
}

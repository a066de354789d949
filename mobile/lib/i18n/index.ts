import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { admin } from "./admin";
import { bills } from "./bills";
import { common } from "./common";
import { payers } from "./payers";
import { profile } from "./profile";
import { signIn } from "./signIn";
import { sync } from "./sync";

/** One file for each area. Refusals and validation messages are core's, and are shown as they are. */
const english = {
  admin,
  bills,
  common,
  payers,
  profile,
  sync,
  signIn,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  // React never treats text as HTML, so escaping would only garble names such as Ng'ang'a.
  interpolation: { escapeValue: false },
});

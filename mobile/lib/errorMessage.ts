import { isApiError } from "@county-revenue/core";

import { i18n } from "@/lib/i18n";

/** An `ApiError` is written for the user. Any other error's text is for programmers, and is not shown. */
export function errorMessage(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t("common.unexpectedError");
}

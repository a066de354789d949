import { ApiError, field } from "@county-revenue/core";
import { route } from "@/lib/http/route";
import { measureReadiness, readiness } from "@/lib/runtime/readiness";

export const GET = route(
  {
    summary: "Whether the database answers, and how much work is waiting. For monitoring",
    method: "GET",
    path: "/ready",
    access: "public",
    input: field.noInput,
    output: readiness,
  },
  (services) =>
    measureReadiness(services).catch((err: unknown) => {
      services.log.error({ err }, "database unavailable");
      throw new ApiError(503, "database_unavailable", "The database is not answering.");
    }),
);

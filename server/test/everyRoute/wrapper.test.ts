import { endpoints } from "@county-revenue/core";
import { expect, test } from "vitest";
import { BASE_URL, startCounty } from "../county";
import { apiRoutes, fetchRoute, routes } from "../routes";

const label = ({ method, path }: { method: string; path: string }) => `${method} ${path}`;

test.each(apiRoutes)("$method $path is wrapped, with the contract of its own folder and method", (route) => {
  expect(route.handler.endpoint).toMatchObject({ method: route.method, path: route.path });
});

test("the catch-all for paths with no route is wrapped too", () => {
  const others = routes.filter((route) => !apiRoutes.includes(route));
  expect(new Set(others.map(({ handler }) => handler.endpoint?.path))).toEqual(new Set(["/*"]));
});

test("every endpoint of the contract has a route", () => {
  const served = new Set(apiRoutes.map(({ handler }) => handler.endpoint));
  expect(
    Object.values(endpoints)
      .filter((endpoint) => !served.has(endpoint))
      .map(label),
  ).toEqual([]);
});

test("the OpenAPI document describes every route but the demo's", async () => {
  await startCounty();
  const { paths } = await (await fetchRoute(`${BASE_URL}/openapi.json`)).json();
  const documented = Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
  );
  const served = apiRoutes.filter(({ path }) => !path.startsWith("/sandbox/"));
  expect(documented.sort()).toEqual(served.map(label).sort());

  expect(paths["/bills/{billId}/cancel"].post).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ in: "path", name: "billId", required: true }],
  });
  expect(paths["/payers"].post.requestBody.content["application/json"].schema).toMatchObject({
    required: ["name", "phone", "zoneId"],
    properties: { name: { type: "string", maxLength: 120 }, phone: { type: "string" } },
  });
  expect(paths["/payers"].get.parameters).toMatchObject(
    ["q", "cursor", "limit"].map((name) => ({ name, in: "query", required: false })),
  );
});

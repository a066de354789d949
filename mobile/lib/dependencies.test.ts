import { checkServerUrl } from "./dependencies";

it.each([
  [" https://revenue.county.example/ ", false, "https://revenue.county.example"],
  ["http://192.168.1.5:4254", true, "http://192.168.1.5:4254"],
  ["http://revenue.county.example", false, null],
  ["revenue.county.example", true, null],
  [undefined, true, null],
])("reads the server address %p (plain HTTP allowed: %p) as %p", (setting, allowHttp, url) => {
  expect(checkServerUrl(setting, allowHttp)).toBe(url);
});

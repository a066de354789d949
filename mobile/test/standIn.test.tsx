import { screen } from "@testing-library/react-native";

import { createStandIn, OFFICIAL_EMAIL } from "@/lib/standIn";
import { renderSignedIn } from "./renderApp";

it("signs the app in through the stand-in", async () => {
  await renderSignedIn(createStandIn(), OFFICIAL_EMAIL);
  expect(screen.getByRole("tab", { name: "Admin" })).toBeOnTheScreen();
});

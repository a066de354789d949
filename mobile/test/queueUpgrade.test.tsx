import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createStandIn, OFFICIAL_EMAIL } from "@/lib/standIn";
import fixture from "./fixtures/queue-1.0.0.json";
import { expectText, open, openProfile } from "./records";
import { press, renderSignedIn } from "./renderApp";

// The fixture is a phone's storage as release 1.0.0 wrote it, with invented people. Never rewrite it.
it("opens and syncs a queue that release 1.0.0 wrote", async () => {
  const standIn = createStandIn();
  const api = standIn.apiAs(OFFICIAL_EMAIL);
  const { zone, user, streams, payer } = fixture.county;
  await api.createZone(zone);
  await api.createUser(user);
  for (const stream of streams) await api.createStream(stream);
  await api.createPayer(payer);
  await AsyncStorage.multiSet(Object.entries(fixture.storage));

  await renderSignedIn(standIn, user.email);
  await openProfile();
  await expectText("queue-count", "0");
  expect((await api.listPayers({})).items).toMatchObject([
    { name: "Otieno Odhiambo", phone: "254722000111", outstandingCents: 17_000 },
    { name: "Wanjiku Mwangi", outstandingCents: 0 },
  ]);

  expect(screen.getByText("KDA 123A · KES 400.00")).toBeOnTheScreen();
  expect(screen.getByText("That revenue stream is no longer in use.")).toBeOnTheScreen();
  await press("Retry");
  await screen.findByText("All synced");
  await open("PayerDetail", { payerId: payer.id });
  await expectText("outstanding", "KES 400.00");
});

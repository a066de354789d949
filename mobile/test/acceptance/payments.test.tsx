import { screen } from "@testing-library/react-native";

import { callsTo, collecting, heading, openCollect, sendAndWait, skip } from "../payments";
import { open } from "../records";
import { press, type } from "../renderApp";

it("2. Successful push payment", async () => {
  const { readBill } = await collecting("success");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("150");
  await press("Send prompt");

  await heading("Payment received");
  expect(screen.getByText("QX1")).toBeOnTheScreen();
  expect(screen.getByText("RC-20261118-0001")).toBeOnTheScreen();
  expect(await readBill()).toMatchObject({
    status: "paid",
    balanceCents: 0,
    receipts: [{ number: "RC-20261118-0001", amountCents: 15_000 }],
  });
});

it("3. Declined push payment", async () => {
  const { readBill } = await collecting("insufficient funds");
  await press("Send prompt");

  expect(await screen.findByText("The payer has insufficient funds.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  expect(await readBill()).toMatchObject({ status: "open", receipts: [] });
});

it("4. Prompt timeout", async () => {
  const { standIn, readBill } = await collecting("never");
  await sendAndWait();
  await skip(standIn, 89);
  await screen.findByLabelText("1 second left");
  expect(screen.queryByRole("button", { name: "Verify" })).toBeNull();

  await skip(standIn, 1);
  await heading("Timed out");
  expect(screen.getByRole("button", { name: "Verify" })).toBeEnabled();
  expect((await readBill()).payments).toMatchObject([{ status: "timeout" }]);
});

it("5. Repeated transaction code", async () => {
  const { bill, addBill } = await collecting("success");
  await press("Send prompt");
  await heading("Payment received");

  await open("BillDetail", { billId: (await addBill(7, "Stall 15")).id });
  await screen.findByTestId("balance");
  await press("Verify");
  await type("Transaction code", "QX1");
  await press("Verify");
  expect(await heading(`Already used on bill ${bill.number}`)).toBeOnTheScreen();
});

it("9. Phone validation", async () => {
  const { standIn, addBill } = await collecting("success");
  await type("Phone number", "0712345678");
  await press("Send prompt");
  await heading("Payment received");
  expect(standIn.pushes).toMatchObject([{ phone: "254712345678" }]);

  await openCollect((await addBill(7, "Stall 15")).id);
  await type("Phone number", "12345");
  await press("Send prompt");
  expect(screen.getByText("Enter a valid mobile number.")).toBeOnTheScreen();
  expect(callsTo(standIn, "createPayment")).toHaveLength(1);
});

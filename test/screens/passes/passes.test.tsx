import { describe, expect, it, jest } from "@jest/globals";
import { screen, within } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";
import { displayCode } from "@/domain/common/codes";
import { PHONE_PROBLEM } from "@/domain/common/phone";
import { MINUTE, SECOND } from "@/domain/common/time";
import { pickMoment } from "@/test/screens/support/native";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, press, settle, type } from "@/test/screens/support/steps";

async function textOfQr(): Promise<string> {
  const picture = await screen.findByLabelText("QR code of this pass");
  return within(picture).UNSAFE_getByType(QRCode).props.value;
}

async function filledNewPass() {
  const estate = await fakeEstate();
  const app = await estate.open(estate.resident);
  await press("New pass");
  await type("Name of visitor 1", "Ana Cruz");
  await type("Purpose", "Family lunch");
  const saved = async () => (await estate.resident.api.listPasses()).items;
  return { ...estate, app, saved };
}

describe("New pass", () => {
  it("shows errors inline, takes its times from the phone's pickers, and opens the QR", async () => {
    const { saved } = await filledNewPass();
    await type("Purpose", "");
    await pickMoment("Start", "2027-03-02", "14:00");
    await pickMoment("End", "2027-03-02", "13:00");
    expect(await screen.findByText("Enter the purpose of the visit")).toBeTruthy();
    await type("Purpose", "Dinner");
    expect(await screen.findByText("The end must be after the start")).toBeTruthy();
    expect(screen.getByRole("button", { name: "Create pass", disabled: true })).toBeTruthy();

    await pickMoment("End", "2027-03-02", "18:30");
    await press("Create pass");
    expect(await saved()).toMatchObject([
      {
        code: await textOfQr(),
        startAt: "2027-03-02T13:00:00.000Z",
        endAt: "2027-03-02T17:30:00.000Z",
      },
    ]);
  });

  it("keeps what was typed while offline, and never sends it by itself", async () => {
    const { app, saved } = await filledNewPass();
    await app.setOffline(true);
    await press("Create pass");
    expect(await screen.findByText("No connection – try again")).toBeTruthy();
    await app.setOffline(false);
    await settle(MINUTE);
    expect(app.callsTo("createPass")).toBe(0);
    expect(screen.getByDisplayValue("Ana Cruz")).toBeTruthy();

    await press("Create pass");
    expect(await saved()).toMatchObject([{ purpose: "Family lunch" }]);
  });

  it("makes one pass if the reply is lost and the host tries again a minute later", async () => {
    const { app, saved, clock } = await filledNewPass();
    app.loseReplyTo("createPass");
    await press("Create pass");
    expect(await screen.findByText("No connection – try again")).toBeTruthy();
    clock.advance(MINUTE);
    await settle(10 * SECOND);
    await press("Create pass");
    expect(await saved()).toMatchObject([{ code: await textOfQr() }]);
  });

  it("puts a 422 beside its field", async () => {
    const { app, admin, communityId } = await filledNewPass();
    await press("Phone or plate for visitor 1");
    await type(/^Phone/, "0902 123 4567");
    // The app still reads the number as Nigerian, and the server no longer can.
    await admin.api.updateCommunity({ communityId, timeZone: "UTC" });
    await press("Create pass");
    expect(app.callsTo("createPass")).toBe(1);
    await settle(10 * SECOND);
    expect(screen.getByText(PHONE_PROBLEM)).toBeTruthy();
  });

  it('says "not allowed" to a 403', async () => {
    const { resident, saved } = await filledNewPass();
    await resident.api.leaveCommunity({ membershipId: resident.membershipId });
    await press("Create pass");
    expect(await screen.findByText(/not allowed/)).toBeTruthy();
    expect(await saved()).toEqual([]);
  });
});

it("Share hands the code, the times and the link to the system's sheet", async () => {
  const { open, resident, makePass } = await fakeEstate();
  const pass = await makePass();
  const { sharing } = await open(resident, `passes/${pass.id}`);
  await press("Share");
  const [[{ text }]] = jest.mocked(sharing.shareText).mock.calls as [
    [{ title: string; text: string }],
  ];
  for (const part of [displayCode(pass.code!), "01 Mar 2027, 10:00 – 14:00", pass.link]) {
    expect(text).toContain(part);
  }
  await press("As picture");
  const picture = await screen.findByLabelText("Picture: Gate pass for Ana María Cruz");
  expect(within(picture).UNSAFE_getByType(QRCode).props.value).toBe(pass.code);
});

it("passes, their QR and History survive a restart with no connection", async () => {
  const { open, resident, makePass } = await fakeEstate();
  const pass = await makePass();
  const past = await makePass({ visitors: [{ name: "Bola Tinu" }] });
  await resident.api.cancelPass({ passId: past.id });
  const app = await open(resident);
  await settle(2 * SECOND);
  await app.setOffline(true);
  await app.restart();

  expect(await screen.findByText("Offline")).toBeTruthy();
  await press(/Ana María Cruz/);
  expect(await textOfQr()).toBe(pass.code);
  await press("Back");
  await press("History", "tab");
  expect(await screen.findByText("Bola Tinu")).toBeTruthy();
  expect(screen.getByText("Offline")).toBeTruthy();
});

describe("where passes need approval", () => {
  it("an admin approves one and rejects the next with a reason, from Requests", async () => {
    const { open, admin, resident, makePass } = await fakeEstate({ requiresPassApproval: true });
    await makePass();
    await open(admin, "requests");
    await press("Approve");
    expect(await screen.findByText("No passes to approve")).toBeTruthy();

    await meanwhile(() => makePass());
    await press("Reject");
    await type("Reason", "No parking");
    await press("Reject pass");
    expect((await resident.api.listPasses()).items).toMatchObject([
      { status: "approved" },
      { status: "rejected", rejectReason: "No parking" },
    ]);
  });

  it("the host sees a rejection and its reason as it happens", async () => {
    const { open, admin, resident, makePass } = await fakeEstate({ requiresPassApproval: true });
    const { id: passId } = await makePass();
    await open(resident, `passes/${passId}`);
    expect(await screen.findByText("Pending")).toBeTruthy();
    await meanwhile(() => admin.api.rejectPass({ passId, reason: "No parking" }));
    expect(await screen.findByText("No parking")).toBeTruthy();
    expect(screen.queryByLabelText("QR code of this pass")).toBeNull();
  });
});

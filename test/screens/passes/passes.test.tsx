import { describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";
import { displayCode } from "@/domain/common/codes";
import { PHONE_PROBLEM } from "@/domain/common/phone";
import { MINUTE, SECOND } from "@/domain/common/time";
import { pickMoment } from "@/test/screens/support/native";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, press, settle, type } from "@/test/screens/support/steps";
import { makeEstate } from "@/test/support/estate";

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

  it("offers a member of two communities the other, with no search", async () => {
    const { open, fake, resident } = await fakeEstate();
    const harbour = await makeEstate(fake, { name: "Harbour View" });
    await harbour.addMember(resident, "resident", "7");
    const { id } = await harbour.makePass({}, resident);
    await open(resident, `passes/new?fromPassId=${id}`);
    await press("Change community");
    expect(screen.queryByLabelText("Search")).toBeNull();
    await press(/^Jacaranda Court/, "radio");
    await press("Create pass");
    const { items } = await resident.api.listPasses();
    expect(new Set(items.map(({ communityId }) => communityId)).size).toBe(2);
  });

  it("stops offering another visitor at 20", async () => {
    const { open, resident, makePass } = await fakeEstate();
    const { id } = await makePass({
      visitors: Array.from({ length: 19 }, (_, at) => ({ name: `Guest ${at}` })),
    });
    await open(resident, `passes/new?fromPassId=${id}`);
    await press("Add visitor");
    expect(screen.getByText("20 of 20")).toBeTruthy();
    expect(screen.queryByText("Add visitor")).toBeNull();
  });

  it("draws no other field again on a keystroke", async () => {
    await filledNewPass();
    await press("Add visitor");
    await type("Name of visitor 2", "Lui");
    const others = ["Name of visitor 1", "Purpose"];
    const before = others.map((label) => screen.getByLabelText(label).props);
    await act(async () => fireEvent.changeText(screen.getByLabelText("Name of visitor 2"), "Luis"));
    await settle();
    expect(screen.getByDisplayValue("Luis")).toBeTruthy();
    expect(others.filter((label, at) => screen.getByLabelText(label).props !== before[at])).toEqual(
      [],
    );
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

it("a party keeps the end that was picked, after a look back at its list", async () => {
  const { open, resident } = await fakeEstate();
  await open(resident, "parties/new");
  await type("Guest list", "Ada Obi\nMei Lin");
  await press("Read list");
  await pickMoment("End", "2027-03-01", "23:00");
  await press("Back to list");
  await press("Read list");
  await pickMoment("Start", "2027-03-01", "19:00");
  await press("Create 1 pass");
  expect((await resident.api.listPasses()).items).toMatchObject([
    { startAt: "2027-03-01T18:00:00.000Z", endAt: "2027-03-01T22:00:00.000Z" },
  ]);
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

  it("a party's pass counts arrivals only once it is approved", async () => {
    const { open, admin, resident, makePass } = await fakeEstate({ requiresPassApproval: true });
    const { id, version } = await makePass({
      visitors: [{ name: "Ada Obi" }, { name: "Mei Lin" }],
    });
    await open(resident, `parties/${id}`);
    expect(await screen.findByText("Pending")).toBeTruthy();
    expect(screen.queryByText(/arrived/)).toBeNull();
    await meanwhile(() => admin.api.approvePass({ passId: id, version }));
    expect(await screen.findByText("0 of 2 arrived")).toBeTruthy();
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

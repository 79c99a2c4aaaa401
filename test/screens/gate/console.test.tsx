import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { displayCode } from "@/domain/common/codes";
import { HOUR, MINUTE, SECOND } from "@/domain/common/time";
import { isCameraOn, scan, setCameraPermission } from "@/test/screens/support/native";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, press, settle, type } from "@/test/screens/support/steps";
import type { Person } from "@/test/support/estate";
import { makeCleaner } from "@/test/support/regulars";

const BOX = "Code, name, unit or plate";
const CREW = ["Ada Obi", "Bola Ahmed", "Chidi Eze", "Dayo Ojo", "Efe Igho", "Femi Kuti"];

const onCard = async (text: string | RegExp) =>
  within(await screen.findByLabelText("Verdict")).findByText(text);

async function arrivalsToldTo({ api }: Person): Promise<string[]> {
  const { items } = await api.listNotifications();
  return items.filter((item) => item.type === "check_in").map(({ title }) => title);
}

describe("the gate", () => {
  it("looks up once a QR that the camera reports five times, and admits one of two", async () => {
    const { open, guard, resident, makePass } = await fakeEstate();
    const pass = await makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Bola Tinu" }] });
    const app = await open(guard);
    for (let frame = 0; frame < 5; frame++) await scan(pass.code);
    for (const text of ["Valid", "B-12", "Rosa Mendes"]) expect(await onCard(text)).toBeTruthy();
    expect(app.callsTo("verifyCode")).toBe(1);

    await press("Check in Ana Cruz");
    expect(await onCard("In at 10:00, by Gideon Bello")).toBeTruthy();
    expect(await arrivalsToldTo(resident)).toEqual(["Ana Cruz has arrived"]);
  });

  it.each([
    { inside: 4, caption: "Efe Igho and Femi Kuti" },
    { inside: 1, caption: "All but Ada Obi" },
    { inside: 3, caption: "All marked “Can enter”" },
  ])("says whom its one tap admits: $caption", async ({ inside, caption }) => {
    const { open, guard, makePass, communityId } = await fakeEstate();
    const pass = await makePass({ visitors: CREW.map((name) => ({ name })) });
    const visitorIds = pass.visitors.slice(0, inside).map(({ id }) => id);
    await guard.api.checkInTogether({ passId: pass.id, visitorIds });
    await open(guard);
    await scan(pass.code);
    expect(await onCard(`Check in ${6 - inside} of 6`)).toBeTruthy();
    expect(screen.getAllByText("Can enter")).toHaveLength(6 - inside);

    await press(new RegExp(caption));
    expect((await guard.api.listInside({ communityId })).items).toHaveLength(6);
  });

  it("explains a denied camera, takes a typed code, and scans once it is allowed", async () => {
    const { open, guard, makePass } = await fakeEstate();
    const text = displayCode((await makePass()).code!).toLowerCase();
    setCameraPermission(false);
    await open(guard);
    expect(await screen.findByText("Camera access is off")).toBeTruthy();
    expect(isCameraOn()).toBe(false);

    await type(BOX, text);
    await act(async () =>
      fireEvent(screen.getByLabelText(BOX), "submitEditing", { nativeEvent: { text } }),
    );
    expect(await onCard("Valid")).toBeTruthy();

    await press("Close");
    setCameraPermission(true);
    await press("Allow camera");
    expect(isCameraOn()).toBe(true);
  });

  it("leaves a mistyped code in the box, to be put right", async () => {
    const { open, guard } = await fakeEstate();
    const text = "2222-222O";
    await open(guard);
    await type(BOX, text);
    await press(/^Verify/);
    expect(await onCard("Unknown code")).toBeTruthy();
    expect(screen.getByDisplayValue(text)).toBeTruthy();
  });

  it("names each verdict but Valid with no way to check in", async () => {
    const { open, admin, guard, resident, makePass, clock } = await fakeEstate({
      requiresPassApproval: true,
    });
    const made = async (changes?: object) => ({ passId: (await makePass(changes)).id, version: 1 });
    const verdicts = {
      "Pending approval": await makePass(),
      "Not yet valid": await admin.api.approvePass(await made({ startAt: clock.in(HOUR) })),
      Expired: await admin.api.approvePass(await made({ endAt: clock.in(MINUTE) })),
      Cancelled: await resident.api.cancelPass(await made()),
      Rejected: await admin.api.rejectPass({ ...(await made()), reason: "No parking" }),
      "Unknown code": { code: "22222222" },
    };
    clock.advance(MINUTE);
    await open(guard);
    for (const [verdict, { code }] of Object.entries(verdicts)) {
      await scan(code);
      expect(await onCard(verdict)).toBeTruthy();
      expect(screen.queryByText(/^Check in/)).toBeNull();
    }
  });

  it("admits once if the reply to a check-in is lost and the guard tries again", async () => {
    const { open, guard, resident, makePass } = await fakeEstate();
    const { code } = await makePass();
    const app = await open(guard);
    await scan(code);
    app.loseReplyTo("checkInTogether");
    await press("Check in");
    expect(await screen.findByText("No connection – try again")).toBeTruthy();
    await settle(2 * SECOND);
    await press("Try again");
    expect(await screen.findByLabelText("Undo for Ana María Cruz")).toBeTruthy();
    expect(app.callsTo("checkInTogether")).toBe(2);
    expect(await arrivalsToldTo(resident)).toHaveLength(1);
  });

  it("warns a guard who is offline, and gives no verdict", async () => {
    const { open, guard, makePass } = await fakeEstate();
    const { code } = await makePass();
    const app = await open(guard);
    await app.setOffline(true);
    expect(await screen.findByText(/Passes can't be verified/)).toBeTruthy();
    await scan(code);
    expect(await screen.findByText("Not checked")).toBeTruthy();
    expect(screen.queryByLabelText("Verdict")).toBeNull();
  });
});

describe("a walk-in", () => {
  it("is sent by a guard, who hears the host's answer and admits the visitor", async () => {
    const { open, guard, resident } = await fakeEstate();
    await open(guard);
    await press("Walk-in request");
    await type("Resident's unit or name", "b12");
    await press(/Rosa Mendes/);
    await type("Visitor name", "Tunde Bakare");
    await press("Delivery");
    await press("Send request");

    const [asked] = (await resident.api.listMyWalkIns()).items;
    await meanwhile(() => resident.api.confirmWalkIn({ passId: asked!.id }));
    expect(await screen.findByText("Rosa Mendes (B-12) confirmed Tunde Bakare.")).toBeTruthy();
    await press("Open pass");
    await press("Check in");
    expect(await arrivalsToldTo(resident)).toEqual(["Tunde Bakare has arrived"]);
  });

  it("reaches its host at once, who confirms it", async () => {
    const { open, guard, resident, communityId } = await fakeEstate();
    await open(resident);
    const visit = { hostUserId: resident.id, visitorName: "Tunde Bakare", purpose: "Parcel" };
    await meanwhile(() => guard.api.createWalkIn({ communityId, ...visit }));
    await press(/Tunde Bakare is at the gate/);
    await press("Confirm");
    expect((await guard.api.listWalkIns({ communityId })).items).toMatchObject([
      { status: "approved" },
    ]);
  });
});

describe("a regular", () => {
  it("is added by a resident, and has no code to show while paused", async () => {
    const { open, resident, communityId } = await fakeEstate();
    await open(resident, "regulars/new");
    await type("Name", "Blessing Adeyemi");
    await press("Cleaning");
    await press("Wed", "checkbox");
    await press("Add regular");
    const [regular] = (await resident.api.listRegulars({ communityId })).items;
    expect(regular).toMatchObject({ purpose: "Cleaning", days: [1, 2, 4, 5] });
    expect(await screen.findByText(displayCode(regular!.code))).toBeTruthy();

    await press(/^Pause/);
    expect(await screen.findByText("Resume")).toBeTruthy();
    expect(screen.queryByText(displayCode(regular!.code))).toBeNull();
  });

  it("is admitted by their lasting code", async () => {
    const estate = await fakeEstate();
    const { code } = await makeCleaner(estate);
    await estate.open(estate.guard);
    await scan(code);
    expect(await onCard(/Regular: Mon–Fri, 08:00 – 17:00/)).toBeTruthy();
    await press("Check in");
    expect(await arrivalsToldTo(estate.resident)).toEqual(["Blessing Adeyemi has arrived"]);
  });
});

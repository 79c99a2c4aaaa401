import { expect, it } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, settle } from "@/test/screens/support/steps";

const textsLike = (pattern: RegExp): unknown[] =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

it("leads with someone who waits at the gate, and takes the answer there", async () => {
  const { open, resident, guard, communityId, makePass } = await fakeEstate();
  await makePass();
  await open(resident);
  const walkIn = { visitorName: "Emeka Obi", purpose: "Flowers", hostUserId: resident.id };
  await meanwhile(() => guard.api.createWalkIn({ communityId, ...walkIn }));
  expect(textsLike(/^(Emeka Obi|Ana María Cruz)$/)).toEqual(["Emeka Obi", "Ana María Cruz"]);
  expect(screen.getByLabelText("Pending: 0")).toBeTruthy();

  const request = within(screen.getByLabelText("Emeka Obi"));
  await act(async () => fireEvent.press(request.getByRole("button", { name: "Confirm" })));
  await settle();
  expect(await screen.findByLabelText("Active: 2")).toBeTruthy();
  expect(screen.queryByText("Decline")).toBeNull();
});

it("lists who is still to come, then who is inside, then who has left", async () => {
  const { open, resident, guard, makePass, clock } = await fakeEstate();
  for (const name of ["Gone Early", "Still Here", "Not Yet"]) {
    const { id: passId, visitors } = await makePass({ visitors: [{ name }] });
    const visitor = { passId, visitorId: visitors[0]!.id };
    if (name !== "Not Yet") await guard.api.checkIn({ ...visitor, via: "scan" });
    if (name === "Gone Early") await guard.api.checkOut(visitor);
    clock.advance(MINUTE);
  }
  await open(resident);
  await screen.findByText("Gone Early");
  expect(textsLike(/^(Approved|Inside|Visited)$/)).toEqual(["Approved", "Inside", "Visited"]);
});

it("turns Tomorrow into Today at the community's midnight", async () => {
  const { open, resident, makePass, clock } = await fakeEstate();
  await makePass({ startAt: clock.in(DAY), endAt: clock.in(DAY + HOUR) });
  clock.advance(14 * HOUR - MINUTE);
  await open(resident);
  expect(await screen.findByText(/^Tomorrow, 10:00 – 11:00/)).toBeTruthy();
  await settle(3 * MINUTE);
  expect(screen.getByText(/^Today, 10:00 – 11:00/)).toBeTruthy();
});

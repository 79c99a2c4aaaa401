import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { MINUTE } from "@/domain/common/time";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, press, settle, type } from "@/test/screens/support/steps";
import { signUp } from "@/test/support/estate";
import { makeCleaner } from "@/test/support/regulars";

it("shows the first steps until a community has a resident", async () => {
  const { admin, resident, addMember, open } = await fakeEstate();
  await admin.api.removeMembership({ membershipId: resident.membershipId });
  await open(admin);
  expect(await screen.findByText("Bring in your residents")).toBeTruthy();

  await meanwhile(() => addMember("Nia Adeyemi", "resident", "A-7"));
  expect(screen.queryByText("Bring in your residents")).toBeNull();
});

it("finds a home's regular from the overview, and revokes it", async () => {
  const estate = await fakeEstate();
  const { id: regularId } = await makeCleaner(estate);
  await makeCleaner(estate, { visitor: { name: "Sunday Akpan" } });
  await estate.open(estate.admin);

  await press(/Current regulars/);
  expect(await screen.findByText("Sunday Akpan")).toBeTruthy();
  await type("Name, host, unit or plate", "blessing");
  await settle(1000);
  expect(screen.queryByText("Sunday Akpan")).toBeNull();
  await press(/Blessing Adeyemi/);
  await press("Revoke");
  await type("Reason", "Lent the code out");
  await press("Revoke regular");

  expect(await estate.resident.api.getRegular({ regularId })).toMatchObject({
    status: "cancelled",
    rejectReason: "Lent the code out",
  });
  await press("Back");
  expect(await screen.findByText("No match")).toBeTruthy();
});

it("warns of staff and of names unlike the roster's before many are approved", async () => {
  const { admin, communityId, fake, open } = await fakeEstate();
  const people = [
    ["Nia Adeyemi", "resident", "Tom Reed"],
    ["Lena Park", "resident", "Vik Strand"],
    ["Musa Danjuma", "guard", "Musa Danjuma"],
  ] as const;
  for (const [place, [invited, role, accepting]] of people.entries()) {
    const row = `A-${place},${invited},home${place}@example.com,${role}`;
    const bytes = Buffer.from(`Unit,Name,E-mail,Role\n${row}`);
    await admin.api.importRoster({ communityId, file: { type: "text/csv", bytes } });
    const secret = fake.mails.at(-1)!.text.split("#")[1]!;
    await (await signUp(fake, accepting)).api.acceptInvitation({ secret });
  }
  await open(admin, "requests?segment=members");

  await press("Select all", "checkbox");
  await press(/Approve 3/);
  expect(
    screen.getByText("This includes 1 guard. 2 people have a name unlike the roster's."),
  ).toBeTruthy();
});

it("lists overlapping events of one second in the order of their numbers", async () => {
  const { admin, guard, communityId, clock, open } = await fakeEstate();
  // The second request arrived before the first, and was stored after it.
  for (const step of [MINUTE + 500, -200, 300]) {
    clock.advance(step);
    await guard.api.verifyCode({ communityId, code: "ZZZZZZZZ" });
  }
  await open(admin, `communities/${communityId}/record?today=refusal`);

  const numbers = (await screen.findAllByText(/^No\. \d+/)).map(({ props }) =>
    Number(/\d+/.exec(String(props.children))),
  );
  expect(numbers).toEqual([8, 7, 6]);
});

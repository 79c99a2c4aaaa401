import { expect, expectAccessible, test } from "@/test/support/browser";

const FIRST = ["Ada", "Bola", "Chidi", "Dayo", "Efe", "Femi", "Gloria", "Hauwa"];
const LAST = ["Okoro", "Díaz", "O'Neil", "Balogun", "Eze-Obi"];
const NAMES = LAST.flatMap((last) => FIRST.map((first) => `${first} ${last}`));

test("40 pasted guests go on two passes", async ({ estate, open }) => {
  const host = await open(estate.resident, "/");
  await host.getByRole("button", { name: /Party/ }).click();
  const lines = NAMES.map((name, at) => `${at + 1}. ${name}${at === 1 ? " - 0803 123 4567" : ""}`);
  await host
    .getByLabel("Guest list")
    .fill(["Saturday guest list", "", ...lines, "• ada  OKORO"].join("\n"));
  await host.getByRole("button", { name: "Read list" }).click();

  await expect(host.getByText("This name is already on the list")).toBeVisible();
  await expect(host.getByRole("button", { name: "Create 3 passes" })).toBeDisabled();
  await expectAccessible(host);
  await host.getByRole("button", { name: "Remove 1 repeated name" }).click();
  await host.getByRole("button", { name: "Create 2 passes" }).click();

  await host.getByRole("button", { name: "Share Pass 2 of 2" }).click();
  const { items } = await estate.resident.api.listPasses({ when: "current" });
  const [first, second] = items.sort((a, b) => a.id.localeCompare(b.id));
  expect(first.visitors.map(({ name }) => name)).toEqual(NAMES.slice(0, 20));
  expect(second.visitors.map(({ name }) => name)).toEqual(NAMES.slice(20));
  expect(first.visitors[1].phone).toBe("+2348031234567");
  const shared = () => host.evaluate(() => navigator.clipboard.readText());
  await expect.poll(shared).toContain(`${second.link}\n\nFor: ${NAMES.slice(20).join(", ")}`);
  await expectAccessible(host);
});

test("a party's cancelled pass is no longer offered for sharing", async ({ estate, open }) => {
  const [kept, cancelled] = [await estate.makePass(), await estate.makePass()];
  await estate.resident.api.cancelPass({ passId: cancelled.id });
  const host = await open(estate.resident, `/parties/${kept.id},${cancelled.id}`);
  await expect(host.getByRole("button", { name: /^Open Pass/ })).toHaveCount(2);
  await expect(host.getByRole("button", { name: /^Share/ })).toHaveAccessibleName(
    "Share Pass 1 of 2",
  );
});

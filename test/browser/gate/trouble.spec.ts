import { expect, expectAccessible, test } from "@/test/support/browser";
import { readyConsole } from "./console";

test("a scan with no connection gives a warning and no verdict", async ({ estate, open }) => {
  const pass = await estate.makePass();
  const gate = await readyConsole(open(estate.guard, "/"));
  await gate.page.context().setOffline(true);
  await expect(gate.page.getByText("Passes can't be verified")).toBeVisible();

  await gate.scanByKeys(pass.code);
  await expect(gate.page.getByText("No connection – try again")).toBeVisible();
  await expect(gate.card).toBeHidden();

  await gate.page.context().setOffline(false);
  await gate.button("Try again").click();
  await gate.says("Valid");
});

test("a check-in whose reply is lost succeeds on the next try, once", async ({
  server,
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  const gate = await readyConsole(open(estate.guard, "/"));
  await gate.page.route("**/check-in", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await gate.scanByKeys(pass.code);
  await gate.button("Check in").click();
  await gate.button("Try again").click();

  await expect(gate.button("Undo for Ana María Cruz")).toBeVisible();
  expect(await server.query("select from stays")).toHaveLength(1);
  expect(await server.query("select from notifications where type = 'check_in'")).toHaveLength(1);
});

test("an open card learns that another guard has admitted its visitor", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  const gate = await readyConsole(open(estate.guard, "/"));
  await gate.scanByKeys(pass.code);
  await gate.says("Valid");
  await estate.admin.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0]!.id });

  await gate.says("Already inside");
  await expect(gate.card).toContainText(/Admitted by Amara Okafor at 10:\d\d/);
  await gate.button("Check out").click();
  await expect(gate.card).toBeHidden();
  await gate.scanByKeys(pass.code);
  await gate.says("Already used");
  await expect(gate.card).toContainText("Nobody is left to admit");
});

test("a regular who leaves after hours is checked out from their code", async ({
  server,
  estate,
  open,
}) => {
  const { communityId, guard } = estate;
  const { code } = await estate.resident.api.createRegular({
    communityId,
    visitType: "employee",
    purpose: "Cleaning",
    visitor: { name: "Grace Eze" },
    days: [1, 3],
    from: "08:00",
    to: "17:00",
    until: "2027-06-01",
  });
  const { pass } = await guard.api.verifyCode({ communityId, code });
  await guard.api.checkIn({ passId: pass!.id, visitorId: pass!.visitors[0]!.id });
  await server.clock.set("2027-03-01T17:20:00+01:00");

  const gate = await readyConsole(open(guard, "/"));
  await gate.scanByKeys(code);
  await expect(gate.card).toContainText(/From 08:00 on Wed 3 Mar.*Inside since 10:\d\d/s);
  await gate.button("Check out").click();
  await expect(gate.button("Inside now: 0")).toBeVisible();
});

test("an admin bans a name, clears a namesake at the gate, and lifts the ban", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  const gate = await readyConsole(open(estate.admin, "/?segment=gate"));
  const { page } = gate;
  await gate.button("Ban list").click();
  await gate.button("New ban").click();
  await page.getByLabel("Reason").fill("Court order");
  await gate.button("Add ban").click();
  await expect(page.getByText("Enter a name, a plate or both")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Name", { exact: true }).fill("Ana Cruz");
  await gate.button("Add ban").click();
  await expect(page.getByRole("group", { name: "Ana Cruz" })).toContainText("Court order");
  await expectAccessible(page);

  await gate.button("Back").click();
  await gate.enter(pass.code!);
  await gate.says("Banned");
  await gate.button("Not the same person").click();
  await gate.button("Clear visitor").click();
  await gate.says("Valid");
  await gate.button("Check in").click();

  await gate.button("Ban list").click();
  await expect(page.getByText("1 namesake cleared")).toBeVisible();
  await gate.button("Lift the ban on Ana Cruz").click();
  await gate.button("Lift ban").click();
  await expect(page.getByText("Nobody is banned")).toBeVisible();
});

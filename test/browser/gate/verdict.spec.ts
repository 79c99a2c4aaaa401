import { expect, test } from "@/test/support/browser";
import { readyConsole } from "./console";

const guests = (count: number) =>
  Array.from({ length: count }, (_, at) => ({
    name: `Guest ${String.fromCharCode(65 + at).repeat(3)}`,
    vehiclePlate: `KJA ${100 + at}`,
  }));

for (const [screen, size] of Object.entries({
  "a phone": { width: 390, height: 844 },
  "a small phone": { width: 320, height: 568 },
  "a desk": { width: 1280, height: 800 },
})) {
  test(`on ${screen}, those who can enter lead, and no tap moves a row`, async ({
    estate,
    open,
  }) => {
    for (const count of [3, 20]) {
      const pass = await estate.makePass({ visitors: guests(count) });
      await estate.admin.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0]!.id });
      const { card, button, enter } = await readyConsole(open(estate.guard, "/", size));
      await enter(pass.code!);
      const names = card.getByText(/^Guest [A-Z]{3}$/).and(card.locator(":not(button *)"));
      await expect(names).toHaveCount(count);
      await expect(names.first()).toHaveText("Guest BBB");
      await expect(names.last()).toHaveText("Guest AAA");
      const places = () =>
        names.evaluateAll((all) => all.map((name) => name.getBoundingClientRect().top));
      const before = await places();

      await button("Check in Guest BBB").click();
      await expect(button("Check out Guest BBB")).toBeEnabled();
      expect(await places()).toEqual(before);
      await button("Check out Guest BBB").click();
      await expect(card).toContainText("Left at");
      expect(await places()).toEqual(before);
      await expect(names.first()).toHaveText("Guest BBB");

      await button("Check out Guest AAA").scrollIntoViewIfNeeded();
      await expect(card.getByRole("heading")).toBeInViewport({ ratio: 1 });
    }
  });
}

test("the guest whom the guard searched for leads their pass", async ({ estate, open }) => {
  await estate.makePass({ visitors: guests(20) });
  const { card, box, button } = await readyConsole(open(estate.guard, "/"));
  await box.fill("rrr");
  await button(/Guest RRR and 19/).click();
  await expect(card.getByRole("button").first()).toHaveAccessibleName("Check in Guest RRR");
});

test("on a small phone, a host's long name leaves the visitor in sight", async ({
  estate,
  open,
}) => {
  const hostName = "Rosa Oluwadamilare Wilhelmina Mendes-Featherstonehaugh de Albuquerque";
  const host = await estate.addMember(hostName, "resident", "Tower B-12 West");
  const pass = await estate.makePass({ visitors: guests(1) }, host);
  const gate = await readyConsole(open(estate.guard, "/", { width: 320, height: 568 }));
  await gate.enter(pass.code!);
  for (const text of ["Valid", "Guest AAA", "KJA 100"]) {
    await expect(gate.card.getByText(text)).toBeInViewport({ ratio: 1 });
  }
});

test("on a phone held sideways, the verdict and the visitor are in sight", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass({ visitors: guests(1) });
  const gate = await readyConsole(open(estate.guard, "/", { width: 844, height: 390 }));
  await gate.enter(pass.code!);
  for (const text of ["Valid", "Guest AAA"]) {
    await expect(gate.card.getByText(text)).toBeInViewport({ ratio: 1 });
  }

  await gate.box.page().keyboard.press("g");
  await expect(gate.box).toBeFocused();
  await expect(gate.box).toHaveValue("g");
  await expect(gate.card).toBeHidden();
});

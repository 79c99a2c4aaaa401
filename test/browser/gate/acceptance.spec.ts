import { displayCode } from "@/domain/common/codes";
import { HOUR } from "@/domain/common/time";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { readyConsole } from "./console";

test("acceptance check 7: a scanned pass is Valid, and a check-in reaches the host", async ({
  estate,
  open,
  camera,
}) => {
  const pass = await estate.makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Luis Díaz" }] });
  const host = await open(estate.resident, `/passes/${pass.id}`);
  const gate = await readyConsole(open(estate.guard, "/", { camera: true }));
  await expectAccessible(gate.page);

  await camera.show(host.getByRole("img", { name: "QR code of this pass" }));
  await gate.says("Valid");
  await expect(gate.card).toContainText(/B-12.*Rosa Mendes/);
  await expectAccessible(gate.page);
  await gate.button("Check in Ana Cruz").click();

  await expect(host.getByText("Ana Cruz has arrived")).toBeVisible();
  await expect(gate.button("Check out Ana Cruz")).toBeVisible();
  expect((await estate.resident.api.getPass({ passId: pass.id })).visitors).toMatchObject([
    { checkedInAt: expect.any(String), checkedInBy: estate.guard.id },
    { checkedInAt: null },
  ]);
});

test("acceptance check 8: an expired pass's code shows Expired, with no check-in", async ({
  server,
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  await server.clock.advance(5 * HOUR);
  const gate = await readyConsole(open(estate.guard, "/"));
  await expect(gate.page.getByText("Camera access is off")).toBeVisible();
  await expectAccessible(gate.page);

  await gate.enter(displayCode(pass.code!).toLowerCase());
  await gate.says("Expired");
  await expect(gate.card).toContainText("Ana María Cruz");
  await expect(gate.button(/^Check in/)).toHaveCount(0);
});

import { expect, expectAccessible, test } from "@/test/support/browser";

test("an admin finds a resident's approved pass from Home, and revokes it", async ({
  estate,
  open,
}) => {
  const { id: passId } = await estate.makePass({
    visitors: [{ name: "Tom Reed", vehiclePlate: "KJA 482 GH" }],
  });
  await estate.makePass();
  const admin = await open(estate.admin, "/");
  await admin.getByRole("button", { name: /^Current passes/ }).click();
  await expect(admin.getByRole("button", { name: /Ana María Cruz/ })).toBeVisible();
  await admin.getByRole("searchbox").fill("482g");
  await expect(admin.getByRole("button", { name: /Ana María Cruz/ })).toBeHidden();
  await expectAccessible(admin);

  await admin.getByRole("button", { name: /Tom Reed.*Rosa Mendes, B-12/ }).click();
  await admin.getByRole("button", { name: "Revoke" }).click();
  await admin.getByLabel("Reason").fill("Unpaid damage");
  await admin.getByRole("button", { name: "Revoke pass" }).click();
  await expect
    .poll(() => estate.resident.api.getPass({ passId }))
    .toMatchObject({ status: "cancelled", rejectReason: "Unpaid damage" });
});

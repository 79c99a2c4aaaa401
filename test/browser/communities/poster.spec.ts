import { expect, test } from "@/test/support/browser";
import { makeEstate } from "@/test/support/estate";

test("the poster of a community with a long name is still one sheet", async ({ server, open }) => {
  const name = "Jacaranda Court Residential Gardens Phase Two and the Old Harbour Warehouses";
  const { admin, communityId } = await makeEstate(server, { name });
  const page = await open(null, "about:blank");
  await page.setContent((await admin.api.getInvite({ communityId })).posterHtml);
  for (const format of ["A4", "Letter"]) {
    const pdf = (await page.pdf({ format })).toString("latin1");
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

import { expect, test } from "@/test/support/browser";
import { button } from "./steps";

test("a document prints by itself, within the content policy", async ({ estate, open }) => {
  const page = await open(estate.admin, `/communities/${estate.communityId}`);
  await button(page, "Print poster").waitFor();
  const printed = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const overhear = ({ target }: Event) => {
      const view = target instanceof HTMLIFrameElement ? target.contentWindow : null;
      if (view) view.print = () => void texts.push(view.document.body.innerText);
    };
    document.addEventListener("load", overhear, { capture: true });
    return texts;
  });
  await button(page, "Print poster").click();
  await expect
    .poll(() => printed.jsonValue())
    .toEqual([expect.stringContaining("Jacaranda Court")]);
});

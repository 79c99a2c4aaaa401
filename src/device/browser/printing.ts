const STYLE_ELEMENT = /<style[^>]*>([\s\S]*?)<\/style>/gi;

/**
 * Prints from a frame of its own. The frame inherits the page's content policy, which refuses
 * `<style>` elements, so their rules go in as constructed style sheets.
 */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = "Page to print";
  frame.inert = true;
  Object.assign(frame.style, { position: "fixed", width: "0", height: "0", border: "0" });
  document.body.append(frame);

  const view = frame.contentWindow as typeof window;
  view.document.documentElement.innerHTML = html.replace(STYLE_ELEMENT, "");
  view.document.adoptedStyleSheets = await Promise.all(
    Array.from(html.matchAll(STYLE_ELEMENT), ([, rules = ""]) =>
      new view.CSSStyleSheet().replace(rules),
    ),
  );
  view.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  view.print();
}

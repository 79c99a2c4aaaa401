/** Prints from a hidden frame, since expo-print in a browser prints the app's own page. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = "Page to print";
  frame.inert = true;
  frame.srcdoc = html;
  Object.assign(frame.style, { position: "fixed", width: "0", height: "0", border: "0" });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

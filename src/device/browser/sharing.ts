import { MINUTE } from "@/domain/common/time";
import { copyText } from "@/src/device/common";
import type { ShareOutcome, Sharing } from "@/src/device/types";

/** Null where the browser has no share sheet for this. */
async function throughShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!("share" in navigator)) return null;
  try {
    await navigator.share(data);
    return "shared";
  } catch (error) {
    return error instanceof DOMException && error.name === "AbortError" ? "dismissed" : null;
  }
}

function download(file: File): ShareOutcome {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return "downloaded";
}

export const browserSharing: Sharing = {
  async shareText(message) {
    const outcome = await throughShareSheet(message);
    if (outcome) return outcome;
    await copyText(message.text);
    return "copied";
  },
  async sharePicture({ name, base64Png }) {
    const bytes = Uint8Array.from(atob(base64Png), (character) => character.charCodeAt(0));
    const file = new File([bytes], name, { type: "image/png" });
    return (await throughShareSheet({ files: [file] })) ?? download(file);
  },
  saveFile: ({ name, type, text }) => Promise.resolve(download(new File([text], name, { type }))),
  // Downloads are the user's own files, and nothing else is kept.
  clear: () => undefined,
};

import { copyText, filePicker, randomId, tokensIn, whereabouts } from "@/src/device/common";
import type { Connectivity, Device, KeyValueStorage } from "@/src/device/types";
import { printHtml } from "./printing";
import { prepareScanner } from "./scanner";
import { browserSharing } from "./sharing";

/** Closing the tab leaves nothing behind, and two tabs can be two people. */
const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    window.addEventListener("online", () => listener(true), { signal });
    window.addEventListener("offline", () => listener(false), { signal });
    return () => watching.abort();
  },
};

export function createDevice(): Device {
  return {
    tokens: tokensIn(storage),
    storage,
    connectivity,
    sharing: browserSharing,
    copyText,
    pickFile: filePicker(
      async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer()),
    ),
    printHtml,
    prepareScanner,
    randomId,
    ...whereabouts(),
  };
}

import { deviceSecretIn, filePicker, tokensIn, portableServices } from "@/src/device/common";
import type { Connectivity, Device, KeyValueStorage } from "@/src/device/types";
import { DatePicker } from "./DatePicker";
import { printHtml } from "./printing";
import { prepareScanner } from "./scanner";
import { browserSharing } from "./sharing";

function webStorage(area: "sessionStorage" | "localStorage"): KeyValueStorage {
  return {
    getItem: async (key) => window[area].getItem(key),
    setItem: async (key, value) => window[area].setItem(key, value),
    removeItem: async (key) => window[area].removeItem(key),
  };
}

/** Closing the tab leaves nothing of its user behind, and two tabs can be two people. */
const storage = webStorage("sessionStorage");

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
    deviceSecret: deviceSecretIn(webStorage("localStorage")),
    storage,
    connectivity,
    sharing: browserSharing,
    DatePicker,
    pickFile: filePicker(
      async ({ file }) => new Uint8Array(await new Response(file).arrayBuffer()),
    ),
    printHtml,
    prepareScanner,
    ...portableServices(),
  };
}

import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { getCalendars, getLocales } from "expo-localization";
import type { Tokens } from "@/domain/accounts/types";
import type { Device, KeyValueStorage, Locale, TokenStore } from "./types";

const TOKENS_KEY = "gatelight.tokens";
const DEVICE_KEY = "gatelight.device";

export function tokensIn(storage: KeyValueStorage): TokenStore {
  return {
    read: async () => JSON.parse((await storage.getItem(TOKENS_KEY)) ?? "null") as Tokens | null,
    write: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clear: () => storage.removeItem(TOKENS_KEY),
  };
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
}

export function filePicker(
  read: (asset: DocumentPickerAsset) => Promise<Uint8Array>,
): Device["pickFile"] {
  return async (mediaTypes) => {
    const asset = (await getDocumentAsync({ type: [...mediaTypes], base64: false })).assets?.[0];
    if (!asset) return null;
    const { name, size = 0, mimeType = "" } = asset;
    return { name, size, type: mimeType, bytes: () => read(asset) };
  };
}

/** Not `randomUUID`, which browsers withhold from pages served without TLS. */
function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function deviceSecretIn(storage: KeyValueStorage): Device["deviceSecret"] {
  async function readOrMake(): Promise<string> {
    const secret = (await storage.getItem(DEVICE_KEY)) ?? randomId() + randomId();
    await storage.setItem(DEVICE_KEY, secret);
    return secret;
  }
  let secret: Promise<string> | undefined;
  // Where nothing can be stored, the device is a new one at each start.
  return () => (secret ??= readOrMake().catch(randomId));
}

/** The services that Expo makes work alike on a phone and in a browser. */
export function portableServices(): Pick<Device, "copyText" | "randomId" | "locale"> {
  let locale: Locale | undefined;
  return {
    copyText,
    randomId,
    locale: () =>
      (locale ??= {
        region: getLocales()[0].regionCode,
        timeZone: getCalendars()[0].timeZone ?? "UTC",
      }),
  };
}

import type { Tokens } from "@/domain/accounts/types";
import type { DatePickerComponent } from "./date-picker";

/** Where a sign-in's tokens wait between starts of the app. */
export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Reports each time that the device joins or loses a network. Returns a way to stop. */
  watch(listener: (connected: boolean) => void): () => void;
}

/** A browser with no share sheet copies text and downloads files, and the user should be told. */
export type ShareOutcome = "shared" | "copied" | "downloaded" | "dismissed";

export interface Sharing {
  shareText: (message: { title: string; text: string }) => Promise<ShareOutcome>;
  sharePicture: (picture: { name: string; base64Png: string }) => Promise<ShareOutcome>;
  saveFile: (file: { name: string; type: string; text: string }) => Promise<ShareOutcome>;
  /** Deletes the copies that sharing left on the device. */
  clear: () => void;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Empty where the device doesn't know it. */
  type: string;
  /** Reads the file, so that `size` can be checked first. */
  bytes: () => Promise<Uint8Array>;
}

export interface Locale {
  /** A country code such as NG, where the device names one. */
  region: string | null;
  timeZone: string;
}

/** What a phone and a browser each do in their own way. */
export interface Device {
  tokens: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  sharing: Sharing;
  DatePicker: DatePickerComponent;
  copyText: (text: string) => Promise<void>;
  /** Null if the user picks nothing. */
  pickFile: (mediaTypes: readonly string[]) => Promise<PickedFile | null>;
  /** Takes a whole document, with its styles and pictures inline. */
  printHtml: (html: string) => Promise<void>;
  /** Must finish before a camera view mounts. */
  prepareScanner: () => Promise<void>;
  /** Read when it is first needed, since it would slow the app's opening. */
  locale: () => Locale;
  randomId: () => string;
  /** Made once and kept through sign-outs, so that the server knows a device that signed in before. */
  deviceSecret: () => Promise<string>;
}

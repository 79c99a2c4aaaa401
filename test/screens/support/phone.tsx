import { jest } from "@jest/globals";
import { act, render } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Linking, TextInput } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/app/App";
// The app loads this lazily. Here it is compiled up front, outside any test's time limit.
import "@/app/signed-in/SignedIn";
import type { Tokens } from "@/domain/accounts/types";
import { type Services, startRuntime } from "@/src/context/runtime";
import { tokensIn } from "@/src/device/common";
import type { DatePickerProps } from "@/src/device/date-picker";
import type { KeyValueStorage, Sharing } from "@/src/device/types";

// A native build embeds the app's config, from which expo-linking takes the scheme.
jest.mock("expo-constants", () => ({
  ...jest.requireActual<object>("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: jest.requireActual<{ default: object }>("@/app.config").default,
  },
}));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** A test picks by typing: `fireEvent.changeText(screen.getByLabelText("End"), "2027-03-01T18:00")`. */
function DatePicker({ value, onChange, "aria-label": label }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function memoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Plays the system's part in links: it hands the app's own back to the app. */
function routeLinks(first: string | null) {
  const listeners = new Set<(event: { url: string }) => void>();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(first);
  jest.mocked(Linking.openURL).mockImplementation(async (url) => {
    for (const listener of [...listeners]) listener({ url });
  });
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) } as never;
  });
}

type Options = Pick<Services, "backend"> &
  Partial<Services> & {
    /** Starts signed in with these. */
    signedIn?: Tokens;
    /** The link that starts the app. */
    link?: string;
  };

/** Starts the app's runtime on a phone whose services are in memory. */
export async function startPhone({ signedIn, link, ...chosen }: Options) {
  // Time then passes only inside `findBy` and `waitFor`, however slow the machine is.
  jest.useFakeTimers({ now: Date.now() });
  let onConnectivity = (_connected: boolean) => {};
  let ids = 0;
  const services: Services = {
    tokens: tokensIn(memoryStorage()),
    storage: memoryStorage(),
    connectivity: {
      watch(listener) {
        onConnectivity = listener;
        return () => {};
      },
    },
    sharing: {
      shareText: jest.fn<Sharing["shareText"]>(async () => "shared"),
      sharePicture: jest.fn<Sharing["sharePicture"]>(async () => "shared"),
      saveFile: jest.fn<Sharing["saveFile"]>(async () => "shared"),
      clear: jest.fn(),
    },
    DatePicker,
    copyText: jest.fn(async () => {}),
    pickFile: async () => null,
    printHtml: jest.fn(async () => {}),
    prepareScanner: async () => {},
    locale: () => ({ region: "NG", timeZone: "Africa/Lagos" }),
    randomId: () => `id-${++ids}`,
    deviceSecret: async () => "d".repeat(32),
    crashes: { identify: jest.fn(), report: jest.fn() },
    ...chosen,
  };
  if (signedIn) await services.tokens.write(signedIn);
  routeLinks(link ?? null);

  const runtime = startRuntime(services);
  return {
    ...runtime,
    setConnected: (connected: boolean) => act(async () => onConnectivity(connected)),
  };
}

export function PhoneScreen({ children }: { children: ReactNode }) {
  return <SafeAreaProvider initialMetrics={METRICS}>{children}</SafeAreaProvider>;
}

/** Shows the whole app on such a phone. */
export async function openApp(options: Options) {
  const phone = await startPhone(options);
  render(<App runtime={phone} />, { wrapper: PhoneScreen });
  await act(async () => {});
  return { ...phone, openLink: (url: string) => act(() => Linking.openURL(url)) };
}

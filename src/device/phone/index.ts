import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import * as SecureStore from "expo-secure-store";
import { deviceSecretIn, filePicker, tokensIn, portableServices } from "@/src/device/common";
import type { Device, KeyValueStorage, TokenStore } from "@/src/device/types";
import { DatePicker } from "./DatePicker";
import { phoneSharing } from "./sharing";

/** Keeps tokens out of backups, and writable by a refresh that ends after the screen locks. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

const INSTALLED_KEY = "gatelight.installed";

/** iOS keeps the keychain of a deleted app. Whoever installs it again must not inherit a sign-in. */
function tokensOfThisInstall(): TokenStore {
  const tokens = tokensIn(secureStorage);
  return {
    ...tokens,
    async read() {
      if (await AsyncStorage.getItem(INSTALLED_KEY)) return tokens.read();
      await tokens.clear();
      await AsyncStorage.setItem(INSTALLED_KEY, "yes");
      return null;
    },
  };
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

export function createDevice(): Device {
  // By default NetInfo polls a Google address. The app's own requests show what can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    tokens: tokensOfThisInstall(),
    deviceSecret: deviceSecretIn(secureStorage),
    storage: AsyncStorage,
    connectivity: {
      watch: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    sharing: phoneSharing,
    DatePicker,
    pickFile: filePicker(({ uri }) => new File(uri).bytes()),
    printHtml,
    prepareScanner: () => Promise.resolve(),
    ...portableServices(),
  };
}

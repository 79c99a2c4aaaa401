import { expect, it, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDevice } from "@/src/device/phone";

const mockKeychain = new Map<string, string>();
const mockCache = new Set(["shared", "DocumentPicker", "fonts"]);

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: function (_cache: unknown, name: string) {
    return { exists: mockCache.has(name), delete: () => mockCache.delete(name) };
  },
}));

it("keeps a sign-in through a restart, and not through a new install", async () => {
  const signIn = { accessToken: "a", refreshToken: "r" };
  const { tokens } = createDevice();
  expect(await tokens.read()).toBeNull();
  await tokens.write(signIn);
  expect(await createDevice().tokens.read()).toEqual(signIn);

  await AsyncStorage.clear();
  expect(await createDevice().tokens.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it("deletes the copies of shared and of picked files", () => {
  createDevice().sharing.clear();
  expect([...mockCache]).toEqual(["fonts"]);
});

import { jest } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { CameraView, type PermissionResponse } from "expo-camera";
import { Platform } from "react-native";
import { press, settle } from "./steps";

// The library throws on import without its native module.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const mockPermission = { canAskAgain: true, expires: "never" } as PermissionResponse;

// The library's own hook and view, with the system's answer in the test's hands.
jest.mock("expo-camera", () => {
  const answer = async () => ({ ...mockPermission });
  const { createPermissionHook } = jest.requireActual<typeof import("expo")>("expo");
  return {
    ...jest.requireActual<object>("expo-camera"),
    useCameraPermissions: createPermissionHook({ getMethod: answer, requestMethod: answer }),
  };
});

const PICKED = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

async function answerDialog(mode: "date" | "time", picked: string): Promise<void> {
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall ?? [];
  if (dialog?.mode !== mode) throw new Error(`Android's ${mode} dialog is not open`);
  await act(async () => dialog.onValueChange?.(PICKED, new Date(picked)));
}

/** Android asks for the date and then the time. iOS turns one wheel to both. */
export async function pickMoment(label: string, day: string, time: string): Promise<void> {
  await press(label);
  if (Platform.OS === "android") {
    await answerDialog("date", `${day}T00:00Z`);
    await answerDialog("time", `1999-01-01T${time}Z`);
    return settle();
  }
  const wheel = screen.UNSAFE_getByType(DateTimePicker);
  await act(async () => wheel.props.onValueChange(PICKED, new Date(`${day}T${time}Z`)));
  await press("Done");
}

/** Sets what the system answers about the camera from now on. */
export function setCameraPermission(granted: boolean): void {
  Object.assign(mockPermission, { granted, status: granted ? "granted" : "denied" });
}

export const isCameraOn = (): boolean => screen.UNSAFE_queryByType(CameraView) !== null;

/** One frame in which the camera sees this QR. */
export async function scan(data: string | undefined): Promise<void> {
  const camera = screen.UNSAFE_getByType(CameraView);
  await act(async () => camera.props.onBarcodeScanned({ type: "qr", data }));
  await settle();
}

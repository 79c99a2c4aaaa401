import { expect, it, jest } from "@jest/globals";
import notifee from "@notifee/react-native";
import { act, renderHook } from "@testing-library/react-native";
import { createElement, type ReactNode } from "react";
import type { Runtime } from "@/src/context/runtime";
import { ServicesContext } from "@/src/context/services";
import { notifeeAlerts } from "@/src/device/phone/alerts";
import { useCameraAccess } from "@/src/hooks/camera";

const mockRequest = jest.fn(async () => ({ status: "granted", granted: true }));
const mockRead = async () => ({ status: "undetermined", granted: false, canAskAgain: true });

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("expo-camera", () => ({
  PermissionStatus: { DENIED: "denied" },
  useCameraPermissions: () => [null, mockRequest, mockRead],
}));

const services = { prepareScanner: async () => {} } as Runtime;
const wrapper = ({ children }: { children: ReactNode }) =>
  createElement(ServicesContext, { value: services }, children);

it("asks for the camera once, and only when the question about alerts is answered", async () => {
  let answer = () => {};
  jest
    .mocked(notifee.requestPermission)
    .mockReturnValueOnce(new Promise((resolve) => (answer = () => resolve({} as never))));
  void notifeeAlerts().askPermission();

  const { result, rerender } = renderHook(useCameraAccess, { initialProps: true, wrapper });
  for (const inView of [true, false, true]) await act(async () => rerender(inView));
  expect(mockRequest).not.toHaveBeenCalled();
  expect(result.current.access).toBe("asking");

  await act(async () => answer());
  expect(mockRequest).toHaveBeenCalledTimes(1);
  expect(result.current.access).toBe("ready");
});

import { afterEach, expect, it, jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { DeviceEventEmitter, Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { KeyboardSafe } from "@/src/components/KeyboardSafe";
import { Sheet } from "@/src/components/Sheet";
import { ThemeProvider } from "@/src/theme";
import { PhoneScreen } from "@/test/screens/support/phone";

async function show(children: ReactNode) {
  render(<ThemeProvider choice="light">{children}</ThemeProvider>, { wrapper: PhoneScreen });
  await act(async () => {});
}

function keyboard(event: "keyboardDidShow" | "keyboardDidHide") {
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }));
}

jest.useFakeTimers();
afterEach(() => keyboard("keyboardDidHide"));

it("opens a dialog over a sheet with no second modal on iOS", async () => {
  const remove = jest.fn();
  await show(
    <Sheet visible title="Rosa Mendes" onClose={() => {}}>
      <ConfirmDialog
        visible
        title="Remove her?"
        confirmLabel="Remove"
        onConfirm={remove}
        onCancel={() => {}}
      />
    </Sheet>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));
  expect(remove).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
});

it("puts the keyboard away on a tap outside a sheet, and closes only on the next", async () => {
  const close = jest.fn();
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await show(
    <Sheet visible title="Add guest" onClose={close}>
      {null}
    </Sheet>,
  );
  const tapOutside = () => fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));

  keyboard("keyboardDidShow");
  tapOutside();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(close).not.toHaveBeenCalled();

  keyboard("keyboardDidHide");
  tapOutside();
  expect(close).toHaveBeenCalledTimes(1);
});

it("makes room for a keyboard that was up before the screen opened", () => {
  keyboard("keyboardDidShow");
  render(<KeyboardSafe />);
  const frame = screen.UNSAFE_getByType(View);
  frame.instance.measure = (report: (...box: number[]) => void) => report(0, 0, 390, 737, 0, 107);
  fireEvent(frame, "layout");
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(300);

  keyboard("keyboardDidHide");
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(0);
});

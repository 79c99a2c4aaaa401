import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { KeyScanner } from "@/src/components/gate/KeyScanner";

test("on a phone, a scanner's code is read by an input that opens no keyboard", () => {
  const onRead = jest.fn();
  render(<KeyScanner onRead={onRead} onTyping={jest.fn()} />);
  const input = screen.getByTestId("scanner-input", { includeHiddenElements: true });
  expect(input.props).toMatchObject({ showSoftInputOnFocus: false, submitBehavior: "submit" });

  // Some scanners end with both a return and a line feed.
  for (const text of ["K7M29XQP", ""]) fireEvent(input, "submitEditing", { nativeEvent: { text } });
  expect(onRead.mock.calls).toEqual([["K7M29XQP"]]);
});

test("each scan is read once, also when the input is emptied late or not at all", () => {
  const onRead = jest.fn();
  render(<KeyScanner onRead={onRead} onTyping={jest.fn()} />);
  const input = screen.getByTestId("scanner-input", { includeHiddenElements: true });
  for (const text of ["K7M29XQP", "K7M29XQPWB4N8TRC", "WB4N8TRC", "WB4N8TRC"]) {
    fireEvent.changeText(input, text);
    fireEvent(input, "submitEditing", { nativeEvent: { text } });
    fireEvent(input, "submitEditing", { nativeEvent: { text } });
  }
  expect(onRead.mock.calls.flat()).toEqual(["K7M29XQP", "WB4N8TRC", "WB4N8TRC", "WB4N8TRC"]);
});

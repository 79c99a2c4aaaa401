import { expect, it, jest } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MomentBox } from "@/src/components/MomentBox";
import { DatePickerContext } from "@/src/context/date-picker";
import { DatePicker } from "@/src/device/phone/DatePicker";
import { ThemeProvider } from "@/src/theme";

// The library throws on import without its native module.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PHONES = [
  { minutesBehind: 0, offset: "Z", name: "UTC" },
  { minutesBehind: -780, offset: "+13:00", name: "GMT+1300" },
  { minutesBehind: 210, offset: "-03:30", name: "GMT-0330" },
];

/** Opens the phone's picker and turns it to that day and time. */
function pick(day: string, time: string, phone: (typeof PHONES)[number]): void {
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  if (Platform.OS === "android") {
    // Each dialog answers for its own half only.
    jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ mode, onValueChange }) => {
      onValueChange?.(event, new Date(mode === "date" ? `${day}T00:00Z` : `1999-01-01T${time}Z`));
    });
  } else {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(phone.minutesBehind);
  }
  fireEvent.press(screen.getByRole("button", { name: "Start" }));
  if (Platform.OS === "ios") {
    const wheels = screen.UNSAFE_getByType(DateTimePicker);
    // They say "Today" by their own zone, which must so agree with the phone's.
    expect(wheels.props).toMatchObject({
      timeZoneName: phone.name,
      value: new Date(`2027-01-07T18:00${phone.offset}`),
    });
    fireEvent(wheels, "valueChange", event, new Date(`${day}T${time}${phone.offset}`));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
}

it.each(PHONES)("picks on the community's clock, and names it, in $name", async (phone) => {
  const onChange = jest.fn();
  render(
    <ThemeProvider choice="light">
      <DatePickerContext value={DatePicker}>
        <MomentBox
          label="Start"
          zone="Australia/Eucla"
          value="2027-01-07T09:15:00.000Z"
          onChange={onChange}
        />
      </DatePickerContext>
    </ThemeProvider>,
  );
  expect(await screen.findByText("07 Jan 2027, 18:00")).toBeTruthy();
  expect(screen.getByText("Eucla time")).toBeTruthy();

  pick("2027-01-09", "08:00", phone);

  expect(onChange.mock.calls).toEqual([["2027-01-08T23:15:00.000Z"]]);
});

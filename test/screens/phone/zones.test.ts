import { expect, it, jest } from "@jest/globals";
import { atLocal, displayMoment, isElsewhere } from "@/domain/common/time";

const CASES = [
  ["Europe/Kyiv", "15:00"],
  ["Asia/Yangon", "18:30"],
  ["America/Ciudad_Juarez", "06:00"],
  ["America/Coyhaique", "09:00"],
  ["Asia/Qostanay", "17:00"],
] as const;

// Hermes refuses any zone that the phone's own tables lack.
const { DateTimeFormat } = Intl;
jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
  if (CASES.some(([zone]) => zone === options?.timeZone)) throw new RangeError("Invalid timezone");
  return new DateTimeFormat(locale, options);
});

it.each([...CASES])(
  "tells the time in %s on a phone that is older than that name",
  (zone, time) => {
    const noon = new Date("2027-07-01T12:00:00Z");
    expect(displayMoment(noon, zone)).toBe(`01 Jul 2027, ${time}`);
    expect(atLocal("2027-07-01", time, zone)).toEqual(noon);
  },
);

it("doesn't call such a zone another one where the phone's clock agrees with it", () => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(-180);
  expect(isElsewhere("Europe/Kyiv", "2027-07-01T12:00:00Z")).toBe(false);
});

import { createContext, useContext } from "react";
import type { DatePickerComponent } from "@/src/device/date-picker";

export const DatePickerContext = createContext<DatePickerComponent | null>(null);

export function useDatePicker(): { DatePicker: DatePickerComponent } {
  const DatePicker = useContext(DatePickerContext);
  if (!DatePicker) throw new Error("A date field needs a DatePickerContext above it");
  return { DatePicker };
}

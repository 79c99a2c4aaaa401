import type { ComponentType, ReactNode } from "react";

export interface DatePickerProps {
  mode: "datetime" | "date" | "time";
  /** What a wall clock shows, by mode: "2027-01-07T18:00", "2027-01-07" or "18:00"; "" for none. */
  value: string;
  onChange: (value: string) => void;
  /** The value in words, for screen readers. */
  text: string;
  "aria-label": string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
  accessibilityHint: string | undefined;
  /** The box that shows the value. Pressing it opens the picker. */
  children: ReactNode;
}

/** The platform's own way to pick a date or a time. It knows nothing of zones. */
export type DatePickerComponent = ComponentType<DatePickerProps>;

import type { ReactNode } from "react";
import { View } from "react-native";
import { displayMoment, formatInZone } from "@/domain/common/time";
import { useDatePicker } from "@/src/context/date-picker";
import type { DatePickerProps } from "@/src/device/date-picker";
import { IconButton } from "./IconButton";
import { Labelled, useFieldAria, type FieldWords } from "./Labelled";
import { Row } from "./Row";
import { ValueBox } from "./ValueBox";

const MODES = {
  datetime: {
    icon: "calendar-clock-outline",
    placeholder: "Pick a date and time",
    display: (value: string): string => displayMoment(`${value}:00Z`, "UTC"),
  },
  date: {
    icon: "calendar-blank-outline",
    placeholder: "Pick a date",
    display: (value: string): string => formatInZone(`${value}T00:00:00Z`, "UTC", "dd MMM yyyy"),
  },
  time: {
    icon: "clock-outline",
    placeholder: "Pick a time",
    display: (value: string): string => value,
  },
} as const;

export interface DateBoxProps
  extends FieldWords, Pick<DatePickerProps, "mode" | "value" | "onChange"> {
  placeholder?: string;
  /** Adds a button that sets the value to "". */
  clearable?: boolean;
}

/** A day, a time of day or both, as a wall clock shows them. `MomentBox` adds the zone. */
export function DateBox({
  mode,
  value,
  onChange,
  placeholder = MODES[mode].placeholder,
  clearable,
  ...words
}: DateBoxProps): ReactNode {
  const { DatePicker } = useDatePicker();
  const { noteId, aria } = useFieldAria(words);
  const text = value && MODES[mode].display(value);
  return (
    <Labelled noteId={noteId} {...words}>
      <Row gap={0}>
        <View style={{ flex: 1 }}>
          <DatePicker
            mode={mode}
            value={value}
            text={text || placeholder}
            onChange={onChange}
            {...aria}
          >
            <ValueBox
              text={text}
              placeholder={placeholder}
              icon={MODES[mode].icon}
              invalid={!!words.error}
            />
          </DatePicker>
        </View>
        {clearable && value !== "" && (
          <IconButton
            icon="close"
            tone="soft"
            label={`Clear ${text}`}
            onPress={() => onChange("")}
          />
        )}
      </Row>
    </Labelled>
  );
}

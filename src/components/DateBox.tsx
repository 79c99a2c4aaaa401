import type { ReactNode } from "react";
import { View } from "react-native";
import { displayMoment, formatDay, type LocalDay, relativeDay } from "@/domain/common/time";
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
    display: formatDay,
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
  /** Puts the day above the time, as "Today" or "Tomorrow", so that two boxes fit side by side. */
  today?: LocalDay;
}

/** A day, a time of day or both, as a wall clock shows them. `MomentBox` adds the zone. */
export function DateBox({
  mode,
  value,
  onChange,
  placeholder = MODES[mode].placeholder,
  clearable,
  today,
  ...words
}: DateBoxProps): ReactNode {
  const { DatePicker } = useDatePicker();
  const { noteId, aria } = useFieldAria(words);
  const text = value && MODES[mode].display(value);
  const [day, time] = value.split("T");
  const shown = today && day && time ? { over: relativeDay(day, today), text: time } : { text };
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
              {...shown}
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

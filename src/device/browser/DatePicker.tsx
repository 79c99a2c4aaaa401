import { useRef, useState, type CSSProperties, type ReactNode } from "react";
import { View } from "react-native";
import { isLocalDay } from "@/domain/common/time";
import type { DatePickerProps } from "@/src/device/date-picker";
import { useTheme } from "@/src/theme";

const INPUTS = {
  // Without a last day, Chromium takes six digits for the year.
  datetime: { type: "datetime-local", max: "2999-12-31T23:59" },
  date: { type: "date", max: "2999-12-31" },
  time: { type: "time" },
};

/**
 * The browser's own input lies unseen over the box. A click opens its calendar, and it shows
 * itself to someone on the keyboard, who needs to see the part that they are typing.
 */
export function DatePicker({
  mode,
  value,
  onChange,
  children,
  ...aria
}: DatePickerProps): ReactNode {
  const { colors, dark, font, radius } = useTheme();
  const pointed = useRef(false);
  const [typing, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<string>();

  function change(typed: string): void {
    const whole = mode === "time" ? typed !== "" : isLocalDay(typed.slice(0, 10));
    setUnfinished(whole ? undefined : typed);
    if (whole) onChange(typed);
  }

  function leave(): void {
    pointed.current = false;
    setTyping(false);
    setUnfinished(undefined);
  }

  const style: CSSProperties = {
    position: "absolute",
    inset: 0,
    boxSizing: "border-box",
    width: "100%",
    height: "100%",
    padding: "0 12px 0 14px",
    border: `2px solid ${colors.actionInk}`,
    borderRadius: radius.field,
    outline: "none",
    background: colors.field,
    color: colors.ink,
    colorScheme: dark ? "dark" : "light",
    font: `16px ${font.regular}`,
    cursor: "pointer",
    opacity: typing ? 1 : 0,
  };

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        {...INPUTS[mode]}
        aria-label={aria["aria-label"]}
        aria-invalid={aria["aria-invalid"]}
        aria-describedby={aria["aria-describedby"]}
        value={unfinished ?? value}
        onChange={(event) => change(event.target.value)}
        onPointerDown={() => (pointed.current = true)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setTyping(!pointed.current)}
        onKeyDown={() => setTyping(true)}
        onBlur={leave}
        style={style}
      />
    </View>
  );
}

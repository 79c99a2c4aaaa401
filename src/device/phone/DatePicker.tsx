import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { later, MINUTE } from "@/domain/common/time";
import type { DatePickerProps } from "@/src/device/date-picker";
import { makeStyles, TARGET, useTheme } from "@/src/theme";

type Mode = DatePickerProps["mode"];

/** A wall clock's reading, held in UTC, where each exists once, whatever the phone's own zone. */
function toDate(mode: Mode, value: string): Date {
  const now = new Date();
  if (value === "") return later(now, -now.getTimezoneOffset() * MINUTE);
  const wall = { datetime: value, date: `${value}T12:00`, time: `2000-01-01T${value}` };
  return new Date(`${wall[mode]}:00Z`);
}

function toValue(mode: Mode, date: Date): string {
  return date.toISOString().slice(mode === "time" ? 11 : 0, mode === "date" ? 10 : 16);
}

function askAndroid(mode: "date" | "time", from: Date, onPicked: (value: string) => void): void {
  DateTimePickerAndroid.open({
    mode,
    value: from,
    timeZoneName: "UTC",
    is24Hour: true,
    onValueChange: (_event, date) => onPicked(toValue(mode, date)),
  });
}

interface WheelsProps {
  mode: Mode;
  wall: Date;
  onTurn: (wall: Date) => void;
}

/** iOS takes the word "Today" from the wheels' zone, so that is fixed at the phone's present offset. */
function Wheels({ mode, wall, onTurn }: WheelsProps): ReactNode {
  const { dark } = useTheme();
  const [ahead] = useState(() => -new Date().getTimezoneOffset() * MINUTE);
  const hoursAndMinutes = toValue("time", new Date(Math.abs(ahead))).replace(":", "");
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={later(wall, -ahead)}
      timeZoneName={ahead === 0 ? "UTC" : `GMT${ahead < 0 ? "-" : "+"}${hoursAndMinutes}`}
      themeVariant={dark ? "dark" : "light"}
      onValueChange={(_event, date) => onTurn(later(date, ahead))}
    />
  );
}

/** Android's dialogs, which take the date and then the time, or iOS's wheels in a sheet. */
export function DatePicker({
  mode,
  value,
  text,
  onChange,
  children,
  "aria-label": label,
  accessibilityHint,
}: DatePickerProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);

  function open(): void {
    Keyboard.dismiss();
    const from = toDate(mode, value);
    if (Platform.OS !== "android") setDraft(from);
    else if (mode !== "datetime") askAndroid(mode, from, onChange);
    else
      askAndroid("date", from, (day) =>
        askAndroid("time", from, (time) => onChange(`${day}T${time}`)),
      );
  }

  function finish(picked: Date): void {
    close();
    onChange(toValue(mode, picked));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={accessibilityHint}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {draft && (
        <Modal
          transparent
          animationType="fade"
          supportedOrientations={["portrait", "landscape"]}
          onRequestClose={close}
        >
          <View style={styles.scrim}>
            <Pressable role="button" aria-label="Cancel" onPress={close} style={styles.outside} />
            <View style={[styles.sheet, { paddingBottom: bottom }]}>
              <View style={styles.head}>
                <Text role="heading" style={styles.title}>
                  {label}
                </Text>
                <Pressable
                  role="button"
                  onPress={() => finish(draft)}
                  style={({ pressed }) => [styles.done, pressed && styles.pressed]}
                >
                  <Text style={styles.doneLabel}>Done</Text>
                </Pressable>
              </View>
              <Wheels mode={mode} wall={draft} onTurn={setDraft} />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space, typography }) => ({
  pressed: { opacity: 0.6 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    alignItems: "center",
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.card,
  },
  head: { flexDirection: "row", alignItems: "center", paddingTop: space.sm, paddingLeft: space.lg },
  title: { ...typography.heading, flex: 1, color: colors.ink },
  done: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: space.lg },
  doneLabel: { ...typography.section, color: colors.actionInk },
}));

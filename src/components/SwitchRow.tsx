import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { makeStyles, useEased } from "@/src/theme";
import { SettingRow, type SettingWords } from "./SettingRow";

export interface ToggleProps extends SettingWords {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The row is the switch, so the track is only drawn: a real one would be a control in a control. */
export function SwitchRow({ value, onChange, ...words }: ToggleProps): ReactNode {
  const styles = useStyles();
  const translateX = useEased(value ? 20 : 0, { duration: 160 });
  return (
    <SettingRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...words}>
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </SettingRow>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.inkFaint },
  on: { backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onFill },
}));

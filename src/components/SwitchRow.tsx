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
        <Animated.View
          style={[styles.thumb, !value && styles.resting, { transform: [{ translateX }] }]}
        />
      </View>
    </SettingRow>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    justifyContent: "center",
    width: 50,
    height: 30,
    paddingHorizontal: 1,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  on: { borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onFill },
  resting: { width: 16, height: 16, marginLeft: 4, backgroundColor: colors.fieldEdge },
}));

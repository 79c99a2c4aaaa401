import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, TARGET } from "@/src/theme";
import { Icon } from "./Icon";
import { SettingRow } from "./SettingRow";
import type { ToggleProps } from "./SwitchRow";
import { Tap } from "./Tap";

interface Props extends ToggleProps {
  /** Only the box; the label is then for screen readers. */
  bare?: boolean;
}

export function Checkbox({ value, onChange, bare, ...words }: Props): ReactNode {
  const styles = useStyles();
  const control = {
    role: "checkbox",
    "aria-checked": value,
    onPress: () => onChange(!value),
  } as const;
  const box = (
    <View style={[styles.box, value && styles.checked]}>
      {value && <Icon name="check-bold" size={16} tone="onFill" />}
    </View>
  );
  if (!bare) return <SettingRow left={box} {...control} {...words} />;
  return (
    <Tap aria-label={words.label} disabled={words.disabled} style={styles.bare} {...control}>
      {box}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.fieldEdge,
  },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
  bare: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
}));

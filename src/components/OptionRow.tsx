import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles } from "@/src/theme";
import { SettingRow, type SettingWords } from "./SettingRow";

export interface Option<Value> extends SettingWords {
  value: Value;
}

interface Props extends SettingWords {
  chosen: boolean;
  onPress: () => void;
}

export function OptionRow({ chosen, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SettingRow
      role="radio"
      aria-checked={chosen}
      left={<View style={[styles.ring, chosen && styles.chosen]} />}
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, borderColor: colors.fieldEdge },
  chosen: { borderWidth: 7, borderColor: colors.action, backgroundColor: colors.onFill },
}));

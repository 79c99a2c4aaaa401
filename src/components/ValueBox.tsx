import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, type IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  text: string | undefined;
  /** A small line above the text. */
  over?: string;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  large?: boolean;
}

/** Looks like an input, for a value that is picked and not typed. */
export function ValueBox({ text, over, placeholder, icon, invalid, large }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, large && styles.large, invalid && styles.invalid]}>
      <View style={styles.text}>
        {!!over && (
          <Text variant="small" tone="soft">
            {over}
          </Text>
        )}
        <Text variant={over ? "cardTitle" : "input"} tone={text ? "ink" : "faint"}>
          {text || placeholder}
        </Text>
      </View>
      <Icon name={icon} size={22} tone="info" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 48,
    paddingLeft: 15,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  large: { minHeight: 56 },
  invalid: { borderWidth: 2, borderColor: colors.dangerInk, paddingLeft: 14, paddingRight: 11 },
  text: { flex: 1 },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, TARGET } from "@/src/theme";
import { Icon } from "./Icon";
import type { PickOneProps } from "./OptionList";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** A track of a few short options. */
export function PickOne<Value>({
  label,
  options,
  value,
  onChange,
}: PickOneProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? "onFill" : "soft";
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen, option.disabled && styles.off]}
          >
            {option.icon && <Icon name={option.icon} tone={tone} />}
            <Text variant={option.icon ? "badge" : "label"} tone={tone} center>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  option: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: TARGET,
    maxWidth: "100%",
    minHeight: TARGET,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: radius.field - 3,
  },
  chosen: { backgroundColor: colors.action },
  off: { opacity: 0.5 },
}));

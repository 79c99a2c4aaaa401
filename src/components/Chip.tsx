import type { ReactNode } from "react";
import { makeStyles, TARGET, type IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

interface Props extends Omit<TapProps, "children" | "style"> {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  /** A disc, for a label as short as "Mon". */
  round?: boolean;
}

export function Chip({ label, icon, chosen, round, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      style={[
        styles.chip,
        round && styles.round,
        chosen && styles.chosen,
        rest.disabled && styles.off,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} tone={chosen ? "onFill" : "info"} />}
      <Text
        variant={round ? "badge" : "label"}
        tone={chosen ? "onFill" : "soft"}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: TARGET,
    maxWidth: "100%",
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  round: { paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  off: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));

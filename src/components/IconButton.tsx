import type { ReactNode } from "react";
import { makeStyles, TARGET, type IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import type { TextTone } from "./Text";

interface Props extends Omit<TapProps, "children"> {
  icon: IconName;
  label: string;
  tone?: TextTone;
  /** Draws a lavender disc behind the icon. */
  tinted?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = "info",
  tinted,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      style={[styles.button, tinted && styles.tinted, rest.disabled && styles.off, style]}
      {...rest}
    >
      <Icon name={icon} size={tinted ? 22 : 24} tone={tone} />
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  tinted: { backgroundColor: colors.actionTint },
  off: { opacity: 0.4 },
}));

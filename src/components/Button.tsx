import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { makeStyles, space, TARGET, useSqueezed, type IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Tap } from "./Tap";
import { Text, type TextTone } from "./Text";

const INKS = {
  filled: "onFill",
  good: "onFill",
  danger: "onFill",
  tonal: "info",
  outlined: "info",
  text: "info",
  dangerOutlined: "danger",
  dangerText: "danger",
} satisfies Record<string, TextTone>;

/** A button that another piece draws, such as the one under an empty list. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof INKS;
  /** 44, 48 and 56 high. */
  size?: "small" | "regular" | "large";
  /** Tells like buttons apart: "Check in Ada Obi". It should start with the label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = "filled",
  size = "regular",
  loading,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const squeezed = useSqueezed();
  const off = disabled && !loading;
  const bare = variant === "text" || variant === "dangerText";
  const tone = off ? "faint" : INKS[variant];
  return (
    <Tap
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[size], styles[variant], off && !bare && styles.off, style]}
      {...rest}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && !squeezed && <Icon name={icon} size={size === "large" ? 24 : 20} tone={tone} />
      )}
      <Text
        variant={size === "large" ? "heading" : "button"}
        tone={tone}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const OUTLINE = { borderWidth: 1, paddingVertical: space.sm - 1 };

const useStyles = makeStyles(({ colors, radius }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minWidth: TARGET,
    maxWidth: "100%",
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
  small: { minHeight: TARGET, paddingHorizontal: 14, gap: 6 },
  regular: { minHeight: 48, paddingHorizontal: space.lg },
  large: { minHeight: 56, paddingHorizontal: space.lg, borderRadius: radius.card },
  filled: { backgroundColor: colors.action },
  good: { backgroundColor: colors.goodFill },
  danger: { backgroundColor: colors.dangerFill },
  tonal: { backgroundColor: colors.actionTint },
  outlined: { ...OUTLINE, borderColor: colors.fieldEdge },
  dangerOutlined: { ...OUTLINE, borderColor: colors.dangerInk },
  text: { paddingHorizontal: space.md },
  dangerText: { paddingHorizontal: space.md },
  off: { backgroundColor: colors.quietTint, borderColor: colors.quietTint },
}));

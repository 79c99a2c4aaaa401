import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space, useSqueezed, type IconName } from "@/src/theme";
import { IconDisc } from "./IconDisc";
import { Stack } from "./Stack";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

export interface SettingWords {
  label: string;
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props extends SettingWords, Omit<TapProps, "disabled" | "style"> {
  danger?: boolean;
  left?: ReactNode;
}

/** A whole row that is one control: what link, switch, checkbox and option rows share. */
export function SettingRow({
  label,
  hint,
  icon,
  danger,
  left,
  children,
  ...rest
}: Props): ReactNode {
  const squeezed = useSqueezed();
  return (
    <Tap style={[styles.row, rest.disabled && styles.off]} {...rest}>
      {left}
      {icon && !squeezed && <IconDisc icon={icon} size={38} tone={danger ? "danger" : "info"} />}
      <Stack grow gap={0}>
        <Text variant="button" tone={danger ? "danger" : "ink"}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="small" tone="soft">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 46,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  off: { opacity: 0.5 },
});

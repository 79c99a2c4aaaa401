import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space, useCramped, type IconName, type Tone } from "@/src/theme";
import { Button, type Action } from "./Button";
import { IconDisc } from "./IconDisc";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  /** For use inside a card. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  compact,
}: EmptyStateProps): ReactNode {
  const small = useCramped() || compact;
  const maxWidth = 340 * useWindowDimensions().fontScale;
  return (
    <Stack gap={small ? "md" : "lg"} style={[styles.state, !small && styles.roomy]}>
      <IconDisc icon={icon} tone={tone} size={small ? 54 : 84} />
      <Stack gap="xs" style={{ width: "100%", maxWidth }}>
        <Text variant={compact ? "cardTitle" : "heading"} center>
          {title}
        </Text>
        {!!message && (
          <Text tone="soft" center>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant={compact ? "tonal" : "filled"} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", padding: space.md },
  roomy: { paddingVertical: 40 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type IconName, type Tone } from "@/src/theme";
import { useAnnouncement } from "./announce";
import { Button, type Action } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const NOTICE_ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  good: "check-circle-outline",
  warn: "alert-outline",
  danger: "alert-circle-outline",
  quiet: "information-outline",
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon = NOTICE_ICONS[tone],
  action,
}: Props): ReactNode {
  const { tones } = useTheme();
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: space.md, borderRadius: radius.field },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginLeft: -space.md, marginBottom: -space.sm },
});

import type { ReactNode } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";
import { Notice } from "@/src/components/Notice";
import { useShort } from "./short";

const OTHER_WAYS = "Type the code, or use a USB or Bluetooth scanner.";
const WHERE = Platform.OS === "web" ? "in the address bar" : "for Gatelight";

interface Props {
  access: "denied" | "blocked" | "missing";
  onAskAgain: () => void;
}

export function CameraHelp({ access, onAskAgain }: Props): ReactNode {
  const short = useShort();
  const missing = access === "missing";
  const help = {
    icon: "camera-off-outline",
    title: missing ? "No camera is available" : "Camera access is off",
    message: missing ? OTHER_WAYS : `${OTHER_WAYS} Or allow the camera ${WHERE}.`,
    action:
      access === "blocked"
        ? { label: "Open settings", onPress: () => void Linking.openSettings() }
        : { label: missing ? "Look for a camera" : "Allow camera", onPress: onAskAgain },
  } as const;
  // On a low screen, the card would push the walk-ins out of sight.
  if (short) return <Notice {...help} />;
  return (
    <Card style={styles.card}>
      <EmptyState compact {...help} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "center", padding: 4 } });

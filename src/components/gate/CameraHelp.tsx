import type { ReactNode } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";

const OTHER_WAYS = "Type the code, or use a USB or Bluetooth scanner.";
const WHERE = Platform.OS === "web" ? "in the address bar" : "for Gatelight";

interface Props {
  access: "denied" | "blocked" | "missing";
  onAskAgain: () => void;
}

export function CameraHelp({ access, onAskAgain }: Props): ReactNode {
  const missing = access === "missing";
  return (
    <Card style={styles.card}>
      <EmptyState
        compact
        icon="camera-off-outline"
        title={missing ? "No camera is available" : "Camera access is off"}
        message={missing ? OTHER_WAYS : `${OTHER_WAYS} Or allow the camera ${WHERE}.`}
        action={
          access === "blocked"
            ? { label: "Open settings", onPress: () => void Linking.openSettings() }
            : { label: missing ? "Look for a camera" : "Allow camera", onPress: onAskAgain }
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "center", padding: 4 } });

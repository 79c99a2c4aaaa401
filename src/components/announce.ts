import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks a message when it appears. Browsers do that for `role="alert"`; phones must be asked. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** A browser has only a coarse buzz, and logs an error if it comes before the first tap. */
function feel(play: () => Promise<void>): void {
  if (Platform.OS !== "web") play().catch(() => undefined);
}

export const haptics = {
  tick: (): void => feel(selectionAsync),
  success: (): void => feel(() => notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => feel(() => notificationAsync(NotificationFeedbackType.Error)),
};

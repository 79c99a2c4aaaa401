import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

/** With a scanner connected, iOS shows only a thin bar, or nothing, and still reports a keyboard. */
const LEAST_HEIGHT = 120;

export function watchKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function isTypingOnScreen(): boolean {
  return Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > LEAST_HEIGHT;
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, isTypingOnScreen);
}

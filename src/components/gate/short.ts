import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 700;

/** Whether the screen is too low, or the text too large, for anything but the essentials. */
export function useShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < ROOMY_FROM;
}

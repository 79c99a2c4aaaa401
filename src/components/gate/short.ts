import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 700;
const UPRIGHT_FROM = 520;

/** Whether the screen is too low, or the text too large, for anything but the essentials. */
export function useShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < ROOMY_FROM;
}

/** Whether the window is as low as that of a phone held sideways. */
export function useSideways(): boolean {
  return useWindowDimensions().height < UPRIGHT_FROM;
}

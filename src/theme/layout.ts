import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, WIDTHS } from "./tokens";

const TWO_COLUMNS_FROM = 740;
const THREE_COLUMNS_FROM = 1000;

/** How many cards fit side by side. Large text needs more room for each. */
export function useColumns(): 1 | 2 | 3 {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.max(1, fontScale);
  if (room >= THREE_COLUMNS_FROM) return 3;
  return room >= TWO_COLUMNS_FROM ? 2 : 1;
}

/** Whether this is a tablet or a desk's screen. */
export function useWide(): boolean {
  return useColumns() > 1;
}

/** The padding at each side that centres content of that width, clear of a notch. */
export function useSidePadding(content: keyof typeof WIDTHS): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return space.gutter + Math.max(left, right, Math.floor((width - WIDTHS[content]) / 2));
}

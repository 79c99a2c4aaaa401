import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, WIDTHS } from "./tokens";

const SQUEEZED_BELOW = 240;
const CRAMPED_BELOW = 350;
const TWO_COLUMNS_FROM = 740;
const THREE_COLUMNS_FROM = 1000;

/** The window's width, less what large text takes of it. */
function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}

/** How many cards fit side by side. */
export function useColumns(): 1 | 2 | 3 {
  const room = useRoom();
  if (room >= THREE_COLUMNS_FROM) return 3;
  return room >= TWO_COLUMNS_FROM ? 2 : 1;
}

/** Whether this is a tablet or a desk's screen. */
export function useWide(): boolean {
  return useColumns() > 1;
}

/** Whether a small phone or large text leaves no room for ornament. */
export function useCramped(): boolean {
  return useRoom() < CRAMPED_BELOW;
}

/** Whether text is so large that words would break if anything stood beside them. */
export function useSqueezed(): boolean {
  return useRoom() < SQUEEZED_BELOW;
}

/** The padding at each side that centres content of that width, clear of a notch. */
export function useSidePadding(content: keyof typeof WIDTHS): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return space.gutter + Math.max(left, right, Math.floor((width - WIDTHS[content]) / 2));
}

import type { ReactNode, Ref } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";

/** A tap works while the keyboard is up, and in a browser the arrow keys can scroll it. */
export const SCROLL_MANNERS = {
  keyboardShouldPersistTaps: "handled",
  tabIndex: Platform.OS === "web" ? 0 : undefined,
} as const;

/** A style by which a browser scrolls the focused control clear of what floats over the foot. */
export function focusClearOf(height: number): object | undefined {
  return Platform.OS === "web" ? { scrollPaddingBottom: height } : undefined;
}

export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <ScrollView {...SCROLL_MANNERS} showsHorizontalScrollIndicator={false} {...props} />;
}

import type { ReactNode, Ref } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";

/** A tap works while the keyboard is up, and in a browser the arrow keys can scroll it. */
export const SCROLL_MANNERS = {
  keyboardShouldPersistTaps: "handled",
  tabIndex: Platform.OS === "web" ? 0 : undefined,
} as const;

export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <ScrollView {...SCROLL_MANNERS} showsHorizontalScrollIndicator={false} {...props} />;
}

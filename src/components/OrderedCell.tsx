import { type ReactNode, type RefObject, useLayoutEffect } from "react";
import { Platform, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/**
 * A list's cell in a browser. Cells are recycled, so their order in the document is not the one on
 * screen. This gives Tab and screen readers the right one, where CSS `reading-flow` is known.
 */
function BrowserCell({ index, ref, ...view }: Props): ReactNode {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof HTMLElement)) return;
    cell.style.setProperty("reading-order", String(index));
    cell.parentElement?.style.setProperty("reading-flow", "source-order");
  }, [index, ref]);
  return <View ref={ref} {...view} />;
}

/** For FlashList's `CellRendererComponent`. */
export const OrderedCell = Platform.OS === "web" ? BrowserCell : undefined;

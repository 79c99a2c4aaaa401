import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The measured height of the floating tab bar, home bar included; 0 outside the tabs. */
export const BottomInset = createContext(0);

/** How much of the screen's foot content must keep clear of. */
export function useBottomInset(): number {
  return Math.max(useContext(BottomInset), useSafeAreaInsets().bottom);
}

import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/src/theme";

/** Spins until what `onRefresh` returns has settled, and never for a refresh in the background. */
export function usePullToRefresh(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;

  const stop = (): void => setPulled(false);
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        Promise.resolve(onRefresh()).then(stop, stop);
      }}
      tintColor={colors.actionInk}
      colors={[colors.actionInk]}
      progressBackgroundColor={colors.card}
    />
  );
}

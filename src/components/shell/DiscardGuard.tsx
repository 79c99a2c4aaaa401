import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { Platform } from "react-native";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { type HoldScreen, ScreenHold } from "@/src/context/screen";

/** Asks before a screen with unsaved changes closes, by any kind of Back or by a link. */
export function DiscardGuard({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [holders, setHolders] = useState<(() => boolean)[]>([]);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  // iOS drops a dialog that opens beside an open sheet, so each try to leave opens it anew.
  const [tries, setTries] = useState(0);

  const hold = useCallback<HoldScreen>((mayClose) => {
    setHolders((others) => [...others, mayClose]);
    return () => setHolders((all) => all.filter((holder) => holder !== mayClose));
  }, []);

  const held = holders.length > 0;
  usePreventRemove(held, ({ data: { action } }) => {
    if (holders.every((mayClose) => mayClose())) return navigation.dispatch(action);
    setLeaving(action);
    setTries(tries + 1);
  });

  // Before a reload or the tab's closing, only the browser itself can ask.
  useEffect(() => {
    if (!held || Platform.OS !== "web") return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [held]);

  function discard(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ScreenHold value={hold}>
      {children}
      <ConfirmDialog
        key={tries}
        visible={leaving !== null}
        title="Discard changes?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={discard}
        onCancel={() => setLeaving(null)}
      />
    </ScreenHold>
  );
}

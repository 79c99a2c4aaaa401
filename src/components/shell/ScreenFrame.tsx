import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { ScreenBack, ScreenShowing } from "@/src/context/screen";
import { CrashBoundary } from "./CrashBoundary";

const SHOWING = { flex: 1 };
/** In a browser a covered tab only lies behind the shown one, where the keyboard still reaches it. */
const COVERED = Platform.OS === "web" ? { flex: 1, visibility: "hidden" } : SHOWING;

interface Props {
  /** The way out of a crash, or of something that is refused. */
  onBack?: () => void;
  children: ReactNode;
}

export function ScreenFrame({ onBack, children }: Props): ReactNode {
  const showing = useIsFocused();
  return (
    <ScreenShowing value={showing}>
      <View style={showing ? SHOWING : COVERED}>
        <ScreenBack value={onBack}>
          <CrashBoundary>{children}</CrashBoundary>
        </ScreenBack>
      </View>
    </ScreenShowing>
  );
}

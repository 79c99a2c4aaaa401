import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScreenShowing } from "@/src/context/screen";
import { CrashBoundary } from "./CrashBoundary";

export function ScreenFrame({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <ScreenShowing value={useIsFocused()}>
      <CrashBoundary onBack={onBack}>{children}</CrashBoundary>
    </ScreenShowing>
  );
}

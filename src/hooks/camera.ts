import { CameraView, PermissionStatus, useCameraPermissions } from "expo-camera";
import { useCallback, useContext, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { AppState, Platform } from "react-native";
import { useServices } from "@/src/context";
import { ScreenShowing } from "@/src/context/screen";
import { askInTurn } from "@/src/device/permission-queue";

/** `blocked` is a denial that only the phone's settings can reverse. */
export type CameraAccess = "asking" | "ready" | "denied" | "blocked" | "missing";

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Whether this screen is on top and the app, or its tab, is in front. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
  return useContext(ScreenShowing) && inFront;
}

/** Asks for the camera once, and looks again on each return, which may be from the settings. */
export function useCameraAccess(inView: boolean): {
  access: CameraAccess;
  askAgain: () => void;
  reportFailure: () => void;
} {
  const { prepareScanner } = useServices();
  const [, request, read] = useCameraPermissions({ get: false });
  const [access, setAccess] = useState<CameraAccess>("asking");
  const refused = useRef(false);
  const asking = useRef(false);

  const check = useCallback(
    (insist: boolean) => {
      // On Android the system's question itself takes the app out of view, and back.
      if (asking.current) return;
      async function findAccess(): Promise<CameraAccess> {
        let permission = await read();
        const denied = permission.status === PermissionStatus.DENIED;
        // Only a browser can tell, and it reports a request with no camera as a denial.
        if (Platform.OS === "web" && !denied && !(await CameraView.isAvailableAsync())) {
          return "missing";
        }
        if (!permission.granted && (insist || !(denied || refused.current))) {
          asking.current = true;
          permission = await askInTurn(request).finally(() => (asking.current = false));
        }
        refused.current = !permission.granted;
        if (!permission.granted) return permission.canAskAgain ? "denied" : "blocked";
        await prepareScanner();
        return "ready";
      }
      findAccess().then(setAccess, () => setAccess("missing"));
    },
    [prepareScanner, read, request],
  );

  useEffect(() => {
    if (inView) check(false);
  }, [inView, check]);

  return {
    access,
    askAgain: () => check(true),
    reportFailure: useCallback(() => setAccess("missing"), []),
  };
}

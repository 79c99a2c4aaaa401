import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, makeStyles, space } from "@/src/theme";
import { BottomInset } from "./bottom-inset";
import { isTypingOnScreen } from "./keyboard";
import { Rise } from "./Rise";
import { ToastHost, useToastRoom } from "./toast";

const TRAVEL = { sheet: 320, dialog: 16, menu: -12 };
const PLACES = { sheet: "flex-end", dialog: "center", menu: "flex-start" } as const;

interface Props {
  visible: boolean;
  /** Called by the scrim, Escape and Android's back. */
  onClose: () => void;
  label: string;
  kind: keyof typeof PLACES;
  /** This and the height grow with large text. */
  maxWidth?: number;
  height?: number;
  children: ReactNode;
}

const SharesModal = createContext(false);
const CoverLower = createContext<((covered: boolean) => void) | null>(null);

/**
 * On iOS, closing a modal that has another over it closes only the upper one, and the lower then
 * blocks every touch. So a dialog over a sheet is drawn in the sheet's own modal.
 */
function ModalBody({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== "ios") return children;
  return (
    <SharesModal value>
      <Portal.Host>{children}</Portal.Host>
    </SharesModal>
  );
}

/** In a browser any `Pressable` can take the focus, and the modal's trap would hand it to this one. */
function Outside({ onPress }: { onPress: () => void }): ReactNode {
  const { outside } = useStyles();
  if (Platform.OS === "web") return <View style={outside} {...{ onClick: onPress }} />;
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={outside} />;
}

/** A browser's modal forgets its opener when a field inside takes the focus as it opens. */
function FocusReturn(): ReactNode {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const lost = document.activeElement === document.body;
      if (lost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return null;
}

/** A browser leaves the sheet under a dialog marked as modal, so screen readers would meet two. */
function useHidingLower(visible: boolean): void {
  const coverLower = useContext(CoverLower);
  useEffect(() => {
    if (Platform.OS !== "web" || !visible || !coverLower) return;
    coverLower(true);
    return () => coverLower(false);
  }, [visible, coverLower]);
}

/** Where a surface may lie: never under a toast, and for a dialog as far from foot as from top. */
function Place({ kind, children }: Pick<Props, "kind" | "children">): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const margin = Math.max(kind === "menu" ? HEADER_HEIGHT : space.lg, useToastRoom());
  return (
    <View
      style={[
        styles.place,
        { justifyContent: PLACES[kind], paddingTop: top + margin },
        kind !== "sheet" && { paddingHorizontal: space.gutter, paddingBottom: margin },
      ]}
    >
      {children}
    </View>
  );
}

/** A surface over a scrim. It is a `Modal` because that traps focus, which Paper's portal doesn't. */
export function Overlay({
  visible,
  onClose,
  label,
  kind,
  maxWidth,
  height,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const sharesModal = useContext(SharesModal);
  const [covered, setCovered] = useState(false);
  useHidingLower(visible);
  if (!visible) return null;
  const isSheet = kind === "sheet";
  // A tap outside is how people put a keyboard away, and must not cost them what they typed.
  const pressOutside = (): void => (isTypingOnScreen() ? Keyboard.dismiss() : onClose());
  const scrim = (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal={sharesModal}
      style={styles.scrim}
    >
      <Place kind={kind}>
        <Rise
          distance={TRAVEL[kind]}
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            styles[kind],
            { maxWidth: maxWidth && maxWidth * scale, height: height && height * scale },
            isSheet ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom },
          ]}
        >
          <BottomInset value={0}>{children}</BottomInset>
        </Rise>
        <Outside onPress={pressOutside} />
      </Place>
    </KeyboardAvoidingView>
  );
  if (sharesModal) return <Portal>{scrim}</Portal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <CoverLower value={setCovered}>
        <ModalBody>{scrim}</ModalBody>
      </CoverLower>
      <ToastHost />
      {Platform.OS === "web" && <FocusReturn />}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, lift }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: "center" },
  outside: { position: "absolute", inset: 0, cursor: "auto" },
  surface: {
    zIndex: 1,
    width: "100%",
    flexShrink: 1,
    overflow: "hidden",
    backgroundColor: colors.card,
    boxShadow: lift,
  },
  sheet: { borderTopLeftRadius: radius.banner, borderTopRightRadius: radius.banner },
  dialog: { borderRadius: radius.banner, borderWidth: 1, borderColor: colors.edge },
  menu: {
    alignSelf: "flex-start",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
  },
}));

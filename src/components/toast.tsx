import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";
import { HEADER_HEIGHT, makeStyles, space, useTheme, type Tone } from "@/src/theme";
import { Icon } from "./Icon";
import { NOTICE_ICONS } from "./Notice";
import { Stack } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface ToastContent {
  message: string;
  title?: string;
  tone?: Tone;
  onPress?: () => void;
}

let latest: ToastShowParams = {};

export function showToast(message: string, options: Omit<ToastContent, "message"> = {}): void {
  const lingers = options.tone === "danger" || options.onPress !== undefined;
  latest = { type: "note", props: { message, ...options }, visibilityTime: lingers ? 6000 : 3500 };
  Toast.show(latest);
  AccessibilityInfo.announceForAccessibility(
    options.title ? `${options.title}. ${message}` : message,
  );
}

function Note({ message, title, tone = "good", onPress }: ToastContent): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const note = (
    <View role="alert" style={styles.note}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].ink }]} />
      <Icon name={NOTICE_ICONS[tone]} size={22} tone={tone} />
      <Stack grow gap={0}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant={title ? "small" : "label"} tone={title ? "soft" : "ink"} numberOfLines={4}>
          {message}
        </Text>
      </Stack>
    </View>
  );
  if (!onPress) return <View style={[styles.frame, styles.untouchable]}>{note}</View>;
  return (
    <Tap
      style={styles.frame}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      {note}
    </Tap>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still find it.
const CONFIG: ToastConfig = {
  note: ({ isVisible, props }) => (isVisible ? <Note {...(props as ToastContent)} /> : null),
};

/**
 * Toasts hang under the header, clear of the tab bar, the keyboard and the buttons under a thumb.
 * The app has one host, and each modal its own, since a modal covers the app's.
 */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const showing = useRef(false);
  useEffect(() => {
    // A dialog often closes on the very success that it toasts: the host beneath takes over.
    function handDown(): void {
      if (showing.current) Toast.show(latest);
    }
    return handDown;
  }, []);
  return (
    <Toast
      config={CONFIG}
      // The library's own type would wait unseen until the first toast, and take a stop of Tab.
      type="note"
      topOffset={top + HEADER_HEIGHT + space.sm}
      onShow={() => (showing.current = true)}
      onHide={() => (showing.current = false)}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, lift }) => ({
  frame: { width: "92%", maxWidth: 440, borderRadius: radius.field, boxShadow: lift },
  untouchable: { pointerEvents: "none" },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    padding: space.md,
    paddingLeft: 18,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  stripe: { position: "absolute", left: 0, top: 0, bottom: 0, width: 5 },
}));

import {
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastShowParams } from "react-native-toast-message";
import { createSignal } from "@/src/api/signal";
import {
  HEADER_HEIGHT,
  makeStyles,
  space,
  type Tone,
  useCramped,
  useReducedMotion,
  useTheme,
} from "@/src/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { NOTICE_ICONS } from "./Notice";
import { Stack } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

export const TOAST_WIDTH = 440;

/** What Back or the initials take of the header. */
const HEADER_BUTTON = 66;

interface ToastContent {
  message: string;
  title?: string;
  tone?: Tone;
  /** Opens what the toast is about, so its words may be cut short. */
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

const taken = createSignal<{ by: string; height: number } | null>(null);

/** How far down a toast reaches, or 0 with none. What lies beneath keeps its controls clear of that. */
export function useToastRoom(): number {
  return useSyncExternalStore(taken.subscribe, () => taken.get()?.height ?? 0);
}

function Room({ inHeader, children }: { inHeader?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const by = useId();
  useLayoutEffect(() => {
    taken.set({ by, height: HEADER_HEIGHT });
    return () => {
      if (taken.get()?.by === by) taken.set(null);
    };
  }, [by]);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A layout can be reported after the toast has gone.
        if (taken.get()?.by === by) taken.set({ by, height: layout.height });
      }}
      style={[
        styles.room,
        inHeader && styles.inHeader,
        {
          paddingLeft: left + (inHeader ? HEADER_BUTTON : space.sm),
          paddingRight: right + space.sm,
        },
      ]}
    >
      {children}
    </View>
  );
}

function Note({ message, title, tone = "good", onPress }: ToastContent): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const cramped = useCramped();
  const fit = onPress
    ? { numberOfLines: 1, maxFontSizeMultiplier: 1.3 }
    : { maxFontSizeMultiplier: 1.5 };

  function open(): void {
    Toast.hide();
    onPress?.();
  }

  const words = (
    <>
      {!cramped && <Icon name={NOTICE_ICONS[tone]} tone={tone} />}
      <Stack grow gap={0}>
        {!!title && (
          <Text variant="label" {...fit}>
            {title}
          </Text>
        )}
        <Text variant={title ? "caption" : "label"} tone={title ? "soft" : "ink"} {...fit}>
          {message}
        </Text>
      </Stack>
    </>
  );
  return (
    <View role="alert" style={styles.note}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].ink }]} />
      {onPress ? (
        <Tap onPress={open} style={styles.words}>
          {words}
        </Tap>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        tone="soft"
        onPress={Toast.hide}
        style={styles.dismiss}
      />
    </View>
  );
}

/**
 * A toast lies over the header's title, clear of Back, the screen's controls and the keyboard.
 * The app has one host, and each modal its own, since a modal covers the app's.
 */
export function ToastHost({ inHeader }: { inHeader?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 200;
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
      config={{
        // The library keeps a hidden toast mounted, where screen readers would still find it.
        note: ({ isVisible, props }) =>
          isVisible && (
            <Room inHeader={inHeader}>
              <Note {...(props as ToastContent)} />
            </Room>
          ),
      }}
      // The library's own type would wait unseen until the first toast, and take a stop of Tab.
      type="note"
      topOffset={top}
      animationConfig={{ type: "timing", duration }}
      onShow={() => (showing.current = true)}
      onHide={() => (showing.current = false)}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, lift }) => ({
  room: {
    width: "100%",
    minHeight: HEADER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    pointerEvents: "box-none",
  },
  inHeader: { alignItems: "flex-end" },
  note: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: TOAST_WIDTH,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    boxShadow: lift,
  },
  stripe: { alignSelf: "stretch", width: 5 },
  words: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: 10,
    paddingVertical: 1,
    outlineOffset: -2,
  },
  dismiss: { borderRadius: radius.field, outlineOffset: -2 },
}));

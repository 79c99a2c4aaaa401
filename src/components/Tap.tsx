import type { KeyboardEvent, ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { makeStyles } from "@/src/theme";
import { haptics } from "./haptics";

export interface TapProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CHOICES = new Set(["checkbox", "radio", "switch", "tab"]);

/** react-native-web presses only buttons on Space, where people expect it of every choice. */
function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

/** The base of every control: a veil when hovered or pressed, a focus ring, a tick on a choice. */
export function Tap({ role = "button", onPress, style, children, ...rest }: TapProps): ReactNode {
  const styles = useStyles();
  const isChoice = CHOICES.has(role);

  function press(): void {
    if (isChoice) haptics.tick();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      style={[styles.ring, style]}
      {...(Platform.OS === "web" && isChoice && !rest.disabled && pressOnSpace(press))}
      {...rest}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !rest.disabled && (
            <View
              style={[
                styles.veil,
                pressed && styles.pressed,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The browser decides when the ring shows, so that it follows the keyboard and not the mouse.
  ring: { outlineColor: colors.actionInk, outlineOffset: 1 },
  veil: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    backgroundColor: colors.ink,
    opacity: 0.05,
  },
  pressed: { opacity: 0.14 },
}));

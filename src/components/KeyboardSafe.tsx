import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type ViewProps } from "react-native";
import { watchKeyboard } from "./keyboard";

/** Fills its parent and shrinks for the keyboard, which an edge-to-edge Android no longer does itself. */
export function KeyboardSafe({
  style,
  children,
}: Pick<ViewProps, "style" | "children">): ReactNode {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  // The avoiding view hears only of changes, so it misses a keyboard that the last screen left up.
  const inherited = useRef(Keyboard.isVisible() ? Keyboard.metrics() : undefined);
  const [covered, setCovered] = useState(0);
  useEffect(
    () =>
      watchKeyboard(() => {
        inherited.current = undefined;
        setCovered(0);
      }),
    [],
  );

  function measure(): void {
    frame.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      setTop(pageY);
      const keyboardTop = inherited.current?.screenY;
      if (keyboardTop) setCovered(Math.max(0, pageY + height - keyboardTop));
    });
  }

  return (
    <View ref={frame} style={[styles.fill, style, { paddingBottom: covered }]} onLayout={measure}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

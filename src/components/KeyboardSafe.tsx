import { useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from "react-native";

/** Fills its parent and shrinks for the keyboard, which an edge-to-edge Android no longer does itself. */
export function KeyboardSafe({
  style,
  children,
}: Pick<ViewProps, "style" | "children">): ReactNode {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={[styles.fill, style]}
      onLayout={() =>
        frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY))
      }
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

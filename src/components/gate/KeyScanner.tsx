import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { CODE_LENGTH } from "@/domain/common/codes";

/** Keys that stop for this long with no Enter came from a person. */
const PAUSE_MS = 300;
const REFOCUS_MS = 250;

interface Props {
  onRead: (text: string) => void;
  /** A person has begun to type outside the box. */
  onTyping: (text: string) => void;
}

/** Hears keys before any control does, so that a scanner's Enter presses no focused button. */
function WindowKeys({ onRead, onTyping }: Props): ReactNode {
  const deliver = useEffectEvent((text: string, entered: boolean) =>
    entered && text.length >= CODE_LENGTH ? onRead(text) : onTyping(text),
  );

  useEffect(() => {
    let typed = "";
    let pause: ReturnType<typeof setTimeout> | undefined;

    function finish(entered: boolean): void {
      deliver(typed, entered);
      typed = "";
    }

    function hear(event: KeyboardEvent): void {
      const { key, target } = event;
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (target instanceof Element && target.matches("input, textarea")) return;
      const pressesButtons = key === "Enter" || key === " ";
      if (pressesButtons ? typed === "" : key.length > 1) return;
      event.preventDefault();
      event.stopPropagation();
      clearTimeout(pause);
      if (key === "Enter") return finish(true);
      typed += key;
      pause = setTimeout(() => finish(false), PAUSE_MS);
    }

    window.addEventListener("keydown", hear, true);
    return () => {
      window.removeEventListener("keydown", hear, true);
      clearTimeout(pause);
    };
  }, []);

  return null;
}

/** A phone gives keys only to a focused input, so an unseen one holds the focus when no other does. */
function UnseenInput({ onRead }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  // `clear` takes effect later, or never if it crosses a key, so a code that was read may linger.
  const lingering = useRef("");
  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={input}
      testID="scanner-input"
      aria-hidden
      importantForAccessibility="no"
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={(text) => {
        if (text === lingering.current || !text.startsWith(lingering.current))
          lingering.current = "";
      }}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const code = text.slice(lingering.current.length);
        lingering.current = text;
        input.current?.clear();
        if (code) onRead(code);
      }}
      style={styles.unseen}
    />
  );
}

/** Reads a USB or Bluetooth scanner, which types a code and Enter as a keyboard would. */
export const KeyScanner = Platform.OS === "web" ? WindowKeys : UnseenInput;

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, padding: 0, opacity: 0 },
});

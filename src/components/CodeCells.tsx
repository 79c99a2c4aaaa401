import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View } from "react-native";
import { readCode } from "@/domain/common/codes";
import { makeStyles } from "@/src/theme";
import { Labelled, useFieldAria, type FieldWords } from "./Labelled";
import { Text } from "./Text";

const DIGITS = { inputMode: "numeric", autoComplete: "one-time-code" } as const;
const LETTERS = { autoCapitalize: "characters", autoComplete: "off" } as const;

interface Props extends FieldWords {
  /** 6 is a one-time code of digits; 8 is a pass or invite code. */
  length: 6 | 8;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** One real input lies over the cells, so that paste, autofill and screen readers all work. */
export function CodeCells({
  length,
  value,
  onChange,
  onComplete,
  onSubmit,
  autoFocus,
  ref,
  ...words
}: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { noteId, aria } = useFieldAria(words);
  const digits = length === 6;

  function change(typed: string): void {
    const code = readCode(typed)
      .replace(digits ? /\D/g : /[^A-Z0-9]/g, "")
      .slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete?.(code);
  }

  return (
    <Labelled noteId={noteId} {...words}>
      <View style={styles.frame}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                digits ? styles.round : styles.square,
                !digits && index === length / 2 && styles.secondHalf,
                focused && index === Math.min(value.length, length - 1) && styles.next,
                !!words.error && styles.wrong,
              ]}
            >
              <Text variant="code" allowFontScaling={false} style={styles.letter}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={change}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          style={styles.input}
          {...(digits ? DIGITS : LETTERS)}
          {...aria}
        />
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { maxWidth: 500 },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    minHeight: 48,
  },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  round: { maxWidth: 46, aspectRatio: 1, borderRadius: radius.round },
  square: { height: 48, borderRadius: radius.badge },
  secondHalf: { marginLeft: space.sm },
  next: { borderColor: colors.actionInk, boxShadow: `0px 0px 0px 1px ${colors.actionInk}` },
  wrong: { borderColor: colors.dangerInk },
  letter: { fontSize: 20, lineHeight: 26, letterSpacing: 0 },
  // iOS sends no touches to a view that is wholly clear.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
    fontSize: 16,
  },
}));

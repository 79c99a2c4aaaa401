import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View } from "react-native";
import { readCode } from "@/domain/common/codes";
import { makeStyles } from "@/src/theme";
import { Labelled, useFieldAria, type FieldWords } from "./Labelled";
import { Text } from "./Text";

interface Props extends FieldWords {
  length: number;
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

  function change(typed: string): void {
    const code = readCode(typed).replace(/\D/g, "").slice(0, length);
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
          inputMode="numeric"
          autoComplete="one-time-code"
          {...aria}
        />
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { maxWidth: 350 },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    minHeight: 48,
  },
  cell: {
    flex: 1,
    maxWidth: 46,
    aspectRatio: 1,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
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
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

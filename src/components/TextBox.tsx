import { useState, type ReactNode, type Ref } from "react";
import {
  useWindowDimensions,
  View,
  type TextInput as NativeInput,
  type TextInputProps,
} from "react-native";
import { TextInput } from "react-native-paper";
import { makeStyles, space, TARGET, useTheme } from "@/src/theme";
import { IconButton } from "./IconButton";
import { Labelled, useFieldAria, type FieldWords } from "./Labelled";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

/** The keypad, capitals and autofill that suit each kind of text. */
const KINDS = {
  text: { autoCapitalize: "sentences", autoComplete: "off" },
  name: { ...VERBATIM, autoCapitalize: "words", autoComplete: "off" },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  phone: { ...VERBATIM, inputMode: "tel", autoComplete: "tel" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
  code: { ...VERBATIM, autoCapitalize: "characters", autoComplete: "off" },
  digits: { ...VERBATIM, inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, TextInputProps>;

/** At each key, Paper would animate a floating label that these fields don't have. */
const STILL = { animation: { scale: 0 } };

/** Not in the style sheet, which in a browser loses to the padding that Paper sets inline. */
const BEFORE_BUTTON = { paddingRight: TARGET + space.xs };

type Passed =
  | "placeholder"
  | "autoFocus"
  | "autoComplete"
  | "autoCapitalize"
  | "maxLength"
  | "multiline"
  | "enterKeyHint"
  | "submitBehavior"
  | "blurOnSubmit"
  | "readOnly";

export interface TextBoxProps extends FieldWords, Pick<TextInputProps, Passed> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  kind?: keyof typeof KINDS;
  /** 56 high, as on the sign-in card. */
  large?: boolean;
  /** The height of a multiline box. */
  lines?: number;
  /** An icon button inside the box. */
  right?: ReactNode;
  ref?: Ref<NativeInput>;
}

export function TextBox({
  label,
  optional,
  hint,
  error,
  onChange,
  onSubmit,
  kind = "text",
  large,
  lines = 4,
  right,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [revealed, setRevealed] = useState(false);
  const words = { label, optional, hint, error, "aria-label": input["aria-label"] };
  const { noteId, aria } = useFieldAria(words);
  const secret = kind === "password" || kind === "newPassword";
  const line = 22 * Math.min(Math.max(fontScale, 1), 2);
  const button = secret ? (
    <IconButton
      icon={revealed ? "eye-off-outline" : "eye-outline"}
      label={revealed ? "Hide password" : "Show password"}
      tone="soft"
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    right
  );

  return (
    <Labelled noteId={noteId} {...words}>
      <View>
        <TextInput
          mode="outlined"
          theme={STILL}
          error={!!error}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.inkFaint}
          keyboardAppearance={dark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          style={!input.multiline && { height: line + (large ? 34 : 26) }}
          contentStyle={[
            (kind === "code" || kind === "digits") && input.value !== "" && styles.code,
            !!button && BEFORE_BUTTON,
            input.multiline && [styles.lines, { height: lines * line + 24 }],
          ]}
          {...KINDS[kind]}
          {...input}
          {...aria}
        />
        {!!button && <View style={styles.button}>{button}</View>}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ font }) => ({
  code: { fontFamily: font.mono, letterSpacing: 1 },
  lines: { paddingTop: space.md, paddingBottom: space.md },
  button: { position: "absolute", top: 0, bottom: 0, right: space.xs, justifyContent: "center" },
}));

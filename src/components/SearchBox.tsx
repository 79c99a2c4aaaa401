import { useState, type ReactNode, type Ref } from "react";
import { TextInput, useWindowDimensions, View, type TextInputProps } from "react-native";
import { makeStyles, TARGET, useTheme } from "@/src/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface Props extends Pick<
  TextInputProps,
  "placeholder" | "autoFocus" | "onSubmitEditing" | "maxLength"
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Adds the filter button. */
  onFilter?: () => void;
  filtered?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
  onFilter,
  filtered,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  // An input cuts its placeholder off at one line, so large text gets one that can wrap.
  const wrapped = useWindowDimensions().fontScale > 1 && value === "";
  return (
    <Row>
      <View style={[styles.well, styles.box, focused && styles.active]}>
        <Icon name="magnify" size={22} />
        <View style={styles.field}>
          {wrapped && (
            <Text
              aria-hidden
              variant="input"
              tone="faint"
              maxFontSizeMultiplier={1.5}
              style={styles.placeholder}
            >
              {placeholder}
            </Text>
          )}
          <TextInput
            role="searchbox"
            aria-label={label}
            placeholder={wrapped ? undefined : placeholder}
            placeholderTextColor={colors.inkFaint}
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            keyboardAppearance={dark ? "dark" : "light"}
            maxLength={80}
            maxFontSizeMultiplier={2}
            style={[styles.input, wrapped && styles.over]}
            {...input}
          />
        </View>
        {value !== "" && (
          <IconButton icon="close" label="Clear" tone="soft" onPress={() => onChange("")} />
        )}
      </View>
      {onFilter && (
        <View>
          <IconButton
            icon="tune-variant"
            label={filtered ? "Filters, on" : "Filters"}
            onPress={onFilter}
            style={[styles.well, styles.filter, filtered && styles.active]}
          />
          {filtered && <View style={styles.dot} />}
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space, typography }) => ({
  well: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.well,
  },
  box: { flex: 1, flexDirection: "row", alignItems: "center", paddingLeft: space.md },
  active: { borderColor: colors.actionInk },
  field: { flex: 1, justifyContent: "center", minHeight: TARGET },
  placeholder: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  over: { position: "absolute", width: "100%", height: "100%" },
  input: {
    ...typography.input,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    color: colors.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  filter: { width: TARGET + 2, height: TARGET + 2 },
  dot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.actionInk,
    pointerEvents: "none",
  },
}));

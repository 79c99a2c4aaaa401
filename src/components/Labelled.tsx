import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "./announce";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FieldWords {
  label: string;
  /** Tells like fields apart for screen readers: "Visitor 2 name". */
  "aria-label"?: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** Ties a control to its label, and to the hint or error that `Labelled` shows under `noteId`. */
export function useFieldAria(words: FieldWords): {
  noteId: string;
  aria: {
    "aria-label": string;
    "aria-invalid": boolean;
    "aria-describedby": string | undefined;
    accessibilityHint: string | undefined;
  };
} {
  const noteId = useId();
  return {
    noteId,
    aria: {
      "aria-label": words["aria-label"] ?? words.label,
      "aria-invalid": !!words.error,
      "aria-describedby": words.error || words.hint ? noteId : undefined,
      // Phones ignore the two above.
      accessibilityHint: words.error || words.hint || undefined,
    },
  };
}

interface Props extends FieldWords {
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function Labelled({ label, optional, hint, error, noteId, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {optional && <Text tone="faint"> (optional)</Text>}
      </Text>
      {children}
      {!!error && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} tone="danger" />
          <Text id={noteId} role="alert" variant="caption" tone="danger" style={styles.words}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="caption" tone="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: 4 },
  words: { flex: 1 },
});

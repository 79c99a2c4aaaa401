import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Visitor } from "@/domain/passes/types";
import { Icon } from "@/src/components/Icon";
import { Row } from "@/src/components/Row";
import { Spinner } from "@/src/components/Spinner";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import type { Movement } from "@/src/hooks/gate-card";
import { radius, space, useSqueezed, useTheme } from "@/src/theme";
import { wordsFor } from "./movement";

export const MAIN_HEIGHT = 60;

interface Props {
  movement: Movement;
  onPass: Visitor[];
  /** The movement has been sent once, and got no reply. */
  again: boolean;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** The verdict's one tap. Unlike other buttons, it has a second line, for whom it moves. */
export function MainButton(props: Props): ReactNode {
  const { movement, onPass, again, loading, disabled, onPress } = props;
  const { colors } = useTheme();
  const squeezed = useSqueezed();
  const { label, caption } = wordsFor(movement, onPass);
  const entering = movement.way === "in";
  const off = disabled && !loading;
  const fill = entering ? colors.goodFill : colors.action;
  const tone = off ? "faint" : "onFill";
  // Longer words grow less, to leave room for the names that they are about.
  const maxFontSizeMultiplier = onPass.length > 1 ? 1.4 : 2;
  const words = { tone, center: true, maxFontSizeMultiplier, style: styles.words } as const;
  return (
    <Tap
      disabled={disabled || loading}
      aria-busy={loading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: off ? colors.quietTint : fill }]}
    >
      <Row style={styles.label}>
        {loading ? (
          <Spinner tone={tone} />
        ) : (
          !squeezed && <Icon name={entering ? "login" : "logout"} size={24} tone={tone} />
        )}
        <Text variant="heading" {...words}>
          {again ? "Try again" : label}
        </Text>
      </Row>
      {!!caption && (
        <Text variant="small" numberOfLines={squeezed ? 2 : 1} {...words}>
          {caption}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: "center",
    minHeight: MAIN_HEIGHT,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  label: { justifyContent: "center" },
  words: { flexShrink: 1 },
});

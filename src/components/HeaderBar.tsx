import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { HEADER_HEIGHT, makeStyles } from "@/src/theme";
import { Avatar, initialsOf } from "./Avatar";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Switcher, type SwitcherProps } from "./Switcher";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { TOAST_WIDTH, useToastRoom } from "./toast";

/** The least that Back and a title need beside a toast. */
const TITLE_WIDTH = 200;

interface Props {
  title?: string;
  /** Shown in place of the title. */
  switcher?: SwitcherProps;
  onBack?: () => void;
  /** The initials disc, where there is no way back. */
  profile?: { name: string; onPress: () => void };
}

/** Makes room for a toast: beside the title, or on a phone in its place. */
export function HeaderBar({ title, switcher, onBack, profile }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastRoom = useToastRoom();
  const givesWay = useWindowDimensions().width < TOAST_WIDTH + TITLE_WIDTH && toastRoom > 0;
  return (
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap="xs" style={[styles.bar, { minHeight: Math.max(HEADER_HEIGHT, toastRoom) }]}>
        {onBack && <IconButton icon="chevron-left" label="Back" tone="onFill" onPress={onBack} />}
        {!onBack && profile && (
          <Tap
            aria-label={`Profile, ${initialsOf(profile.name)}`}
            onPress={profile.onPress}
            style={styles.profile}
          >
            <Avatar name={profile.name} size={40} tone="onFill" />
          </Tap>
        )}
        <View
          collapsable={false}
          style={[styles.middle, toastRoom > 0 && (givesWay ? styles.unseen : styles.beside)]}
        >
          {switcher && <Switcher {...switcher} onFocus={givesWay ? Toast.hide : undefined} />}
          {!switcher && !!title && (
            <Text
              variant="heading"
              tone="onFill"
              heading={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={!onBack && styles.title}
            >
              {title}
            </Text>
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { backgroundColor: colors.brand },
  bar: { paddingHorizontal: space.sm },
  profile: { marginLeft: 6, padding: 2, borderRadius: radius.round, outlineColor: colors.onFill },
  middle: { flex: 1 },
  // Screen readers and the keyboard still reach it.
  unseen: { opacity: 0 },
  beside: { marginRight: TOAST_WIDTH },
  title: { marginLeft: space.sm },
}));

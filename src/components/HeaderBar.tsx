import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, makeStyles } from "@/src/theme";
import { Avatar, initialsOf } from "./Avatar";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Switcher, type SwitcherProps } from "./Switcher";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  title?: string;
  /** Shown in place of the title. */
  switcher?: SwitcherProps;
  onBack?: () => void;
  /** The initials disc, where there is no way back. */
  profile?: { name: string; onPress: () => void };
  /** Icon buttons, with the tone "onFill". */
  right?: ReactNode;
}

export function HeaderBar({ title, switcher, onBack, profile, right }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap="xs" style={styles.bar}>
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
        <View style={styles.middle}>
          {switcher && <Switcher {...switcher} />}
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
        {right}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  fill: { backgroundColor: colors.brand },
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: space.sm },
  profile: { marginLeft: 6, padding: 2, borderRadius: radius.round, outlineColor: colors.onFill },
  middle: { flex: 1 },
  title: { marginLeft: space.sm },
}));

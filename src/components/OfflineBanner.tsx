import type { ReactNode } from "react";
import { makeStyles, useCramped } from "@/src/theme";
import { useAnnouncement } from "./announce";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  useAnnouncement("Offline");
  return (
    <Row wrap role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} tone="warn" />
      <Text variant="label" tone="warn">
        Offline
      </Text>
      {!cramped && (
        <Text variant="small" tone="soft">
          Showing what was saved
        </Text>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    justifyContent: "center",
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.warnTint,
  },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { displayCode } from "@/domain/common/codes";
import type { Community } from "@/domain/communities/types";
import { BannerCard } from "@/src/components/BannerCard";
import { type FactTile, FactTiles } from "@/src/components/FactTiles";
import { Qr } from "@/src/components/Qr";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { makeStyles, useTheme } from "@/src/theme";

const NOTCH = 20;

interface Props {
  place: Pick<Community, "name" | "address">;
  /** Shown as a QR and in letters. None where it is of no more use at the gate. */
  code: string | undefined;
  facts: FactTile[];
}

/** A pass or a regular as a ticket: its place, its code, and a stub that says when. */
export function TicketCard({ place, code, facts }: Props): ReactNode {
  return (
    <BannerCard title={place.name} line={place.address} lineIcon="map-marker-outline">
      {!!code && (
        <>
          <Stack gap="sm">
            <Qr value={code} label="QR code of this pass" />
            <Text variant="codeLarge" center selectable>
              {displayCode(code)}
            </Text>
          </Stack>
          <TearLine />
        </>
      )}
      <FactTiles facts={facts} />
    </BannerCard>
  );
}

/** The card's edges cut each notch in half. */
function TearLine(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tear}>
      <View style={styles.notch} />
      <Stack grow>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.edge}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        </Svg>
      </Stack>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  tear: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginHorizontal: -(space.lg + 1 + NOTCH / 2),
    marginVertical: -space.xs,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH / 2,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
}));

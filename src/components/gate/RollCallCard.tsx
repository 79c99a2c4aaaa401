import type { ReactNode } from "react";
import { dotted } from "@/domain/common/text";
import type { OpenStay } from "@/domain/gate/types";
import { Card } from "@/src/components/Card";
import { Checkbox } from "@/src/components/Checkbox";
import { makeStyles } from "@/src/theme";

interface Props {
  stay: OpenStay;
  found: boolean;
  onChange: (found: boolean) => void;
}

/** A name to tick off in an evacuation. The whole row takes the tap. */
export function RollCallCard({ stay, found, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.card, found && styles.found]}>
      <Checkbox
        label={stay.visitorName}
        hint={dotted(stay.unitLabel, stay.hostName, stay.vehiclePlate)}
        value={found}
        onChange={onChange}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { paddingVertical: space.xs },
  found: { borderColor: colors.goodInk, backgroundColor: colors.goodTint },
}));

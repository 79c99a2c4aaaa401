import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { gateTime } from "@/domain/gate/wording";
import type { Pass, Visitor } from "@/domain/passes/types";
import { Text } from "@/src/components/Text";
import { radius, space, useTheme } from "@/src/theme";
import { BanNotice } from "./BanNotice";

interface Props {
  pass: Pass;
  visitor: Visitor;
  now: Date;
}

/** The one visitor of a pass, large enough to hold against a face and a number plate. */
export function OnlyVisitor({ pass, visitor, now }: Props): ReactNode {
  const { colors } = useTheme();
  const { name, vehiclePlate, ban, checkedInAt, checkedInByName, checkedOutAt } = visitor;
  const at = (moment: string): string => gateTime(moment, pass.timeZone, now);
  return (
    <View style={styles.visitor}>
      <Text variant="title" tone={ban ? "danger" : "ink"} maxFontSizeMultiplier={1.5}>
        {name}
      </Text>
      {!!vehiclePlate && (
        <Text
          variant="code"
          style={[styles.plate, { borderColor: colors.fieldEdge, backgroundColor: colors.field }]}
        >
          {vehiclePlate}
        </Text>
      )}
      {!!checkedInAt && (
        <Text tone="soft">
          Admitted by {checkedInByName} at {at(checkedInAt)}
          {checkedOutAt && `\nLeft at ${at(checkedOutAt)}`}
        </Text>
      )}
      <BanNotice pass={pass} visitor={visitor} />
    </View>
  );
}

const styles = StyleSheet.create({
  visitor: { gap: 6, paddingTop: 6, paddingBottom: space.sm },
  plate: {
    alignSelf: "flex-start",
    overflow: "hidden",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.badge,
    fontSize: 18,
    lineHeight: 24,
  },
});

import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, space } from "@/src/theme";
import { useBottomInset } from "./bottom-inset";
import type { Action } from "./Button";
import { PillButton } from "./PillButton";

/** The room that content leaves at its end, so that the button never hides the last of it. */
export const FLOATING_ACTION_ROOM = 68;

/** The add button. Screens hand it to `Screen` or `CardList` as `action`. */
export function FloatingAction({
  icon = "plus",
  right,
  ...action
}: Action & { right: number }): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + space.md;
  return (
    <View style={[styles.float, { bottom, right }]}>
      <PillButton icon={icon} {...action} />
    </View>
  );
}

const useStyles = makeStyles(({ radius, lift }) => ({
  float: { position: "absolute", maxWidth: "90%", borderRadius: radius.round, boxShadow: lift },
}));

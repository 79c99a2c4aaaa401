import type { ReactNode } from "react";
import { Animated, type ViewProps } from "react-native";
import { useEased } from "@/src/theme";

interface Props extends Pick<ViewProps, "style" | "children" | "onAccessibilityEscape"> {
  distance: number;
}

/** Slides into place when it mounts, unless motion is reduced. */
export function Rise({ distance, style, ...rest }: Props): ReactNode {
  const translateY = useEased(0, { from: distance });
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}

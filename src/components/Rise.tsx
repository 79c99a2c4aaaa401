import type { ReactNode } from "react";
import { Animated, type ViewProps } from "react-native";
import { useEased } from "@/src/theme";

interface Props extends Pick<ViewProps, "style" | "children" | "onAccessibilityEscape"> {
  distance: number;
  fade?: boolean;
}

/** Slides into place when it mounts, unless motion is reduced. */
export function Rise({ distance, fade, style, ...rest }: Props): ReactNode {
  const translateY = useEased(0, { from: distance });
  const opacity = useEased(1, { from: fade ? 0 : 1 });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...rest} />;
}

import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "@/src/theme";

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 0;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Things one under another. */
export function Stack({ gap = "md", grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap: gap && space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

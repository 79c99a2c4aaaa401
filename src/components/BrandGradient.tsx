import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { useTheme } from "@/src/theme";

export function BrandGradient({ style, ...rest }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandEnd]}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={[{ backgroundColor: colors.brand }, style]}
      {...rest}
    />
  );
}

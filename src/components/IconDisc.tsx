import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useTheme, type IconName, type Tone } from "@/src/theme";
import { Icon } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function discStyle(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor,
  };
}

export function IconDisc({ icon, tone = "info", size = 46 }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={discStyle(size, tones[tone].tint)}>
      <Icon name={icon} size={Math.round(size * 0.26) * 2} tone={tone} />
    </View>
  );
}

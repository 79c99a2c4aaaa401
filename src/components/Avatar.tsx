import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme, type Tone } from "@/src/theme";
import { discStyle } from "./IconDisc";
import { Text } from "./Text";

interface Props {
  name: string;
  size?: number;
  /** "onFill" is the white disc of the header. */
  tone?: Tone | "onFill";
}

export function initialsOf(name: string): string {
  const [first = "?", ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (others.pop() ?? "")).toUpperCase();
}

export function Avatar({ name, size = 46, tone = "info" }: Props): ReactNode {
  const { tones, colors } = useTheme();
  const { ink, tint } =
    tone === "onFill" ? { ink: colors.brand, tint: colors.onFill } : tones[tone];
  return (
    <View style={discStyle(size, tint)} aria-hidden>
      <Text
        variant="section"
        allowFontScaling={false}
        style={{ color: ink, fontSize: Math.round(size * 0.36), lineHeight: Math.round(size / 2) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

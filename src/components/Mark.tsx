import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK } from "@/domain/common/mark";
import { useTheme } from "@/src/theme";
import { BrandGradient } from "./BrandGradient";

/** The app's icon. */
export function Mark({ size = 56 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <BrandGradient aria-hidden style={{ width: size, height: size, borderRadius: size * 0.28 }}>
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Path
          d={MARK.arch}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={MARK.archWidth}
          strokeLinecap="round"
        />
        <Path
          d={MARK.bars}
          stroke={colors.onFill}
          strokeWidth={MARK.barWidth}
          strokeLinecap="round"
        />
        <Path d={MARK.light} fill={colors.lamp} />
      </Svg>
    </BrandGradient>
  );
}

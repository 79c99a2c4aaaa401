import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius, useTheme } from "@/src/theme";

/** A pass code fits the smallest QR. A longer text has finer modules, so its margin is wider than it need be. */
const LEAST_MODULES = 21;
const MARGIN_MODULES = 4;

interface Props {
  value: string;
  label: string;
  /** With the margin. */
  size?: number;
}

export function Qr({ value, label, size = 232 }: Props): ReactNode {
  const { colors } = useTheme();
  const unit = Math.floor(size / (LEAST_MODULES + 2 * MARGIN_MODULES));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: "center",
        padding: MARGIN_MODULES * unit,
        borderRadius: radius.card,
        backgroundColor: colors.qrPaper,
      }}
    >
      <QRCode
        value={value}
        size={LEAST_MODULES * unit}
        ecl="Q"
        color={colors.qrInk}
        backgroundColor={colors.qrPaper}
      />
    </View>
  );
}

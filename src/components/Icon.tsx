import type { ReactNode } from "react";
import { Glyph, type IconName } from "@/src/theme/icons";
import { useInks, type TextTone } from "./Text";

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration: the words or the control around it carry the meaning. */
export function Icon({ name, size = 20, tone = "soft" }: Props): ReactNode {
  const inks = useInks();
  return <Glyph name={name} size={size} style={[inks[tone], { lineHeight: size }]} aria-hidden />;
}

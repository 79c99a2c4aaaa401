import type { ReactNode } from "react";
import type { IconName, Tone } from "@/src/theme";
import { Pill } from "./Pill";

const ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  good: "check-circle",
  warn: "clock-outline",
  danger: "close-circle",
  quiet: "minus-circle-outline",
};

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status always has its word and an icon, never colour alone. */
export function StatusBadge({ label, tone, icon = ICONS[tone] }: Props): ReactNode {
  return <Pill solid label={label} tone={tone} icon={icon} />;
}

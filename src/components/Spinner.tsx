import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useInks, type TextTone } from "./Text";

interface Props {
  tone?: TextTone;
  /** Without one it is decoration, as inside a busy button. */
  label?: string;
  large?: boolean;
}

export function Spinner({ tone = "info", label, large }: Props): ReactNode {
  const inks = useInks();
  return (
    <ActivityIndicator
      color={inks[tone].color}
      size={large ? "large" : "small"}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}

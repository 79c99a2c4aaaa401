import type { ReactNode } from "react";

export function KeepAccountScreen(): ReactNode {
  return null;
}

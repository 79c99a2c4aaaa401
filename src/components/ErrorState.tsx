import type { ReactNode } from "react";
import { EmptyState } from "./EmptyState";

interface Props {
  message?: string;
  offline?: boolean;
  onRetry?: () => void;
  compact?: boolean;
}

/** Stands in for content that could not be loaded. */
export function ErrorState({ message, offline, onRetry, compact }: Props): ReactNode {
  return (
    <EmptyState
      icon={offline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={offline ? "quiet" : "danger"}
      title={offline ? "This needs a connection" : "This didn't load"}
      message={offline ? "It will load as soon as you are connected." : message}
      action={onRetry && { label: "Try again", icon: "refresh", onPress: onRetry }}
      compact={compact}
    />
  );
}

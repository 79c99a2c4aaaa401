import { type ReactNode, useContext } from "react";
import type { Failure } from "@/src/api/errors";
import { ScreenBack } from "@/src/context/screen";
import { EmptyState, type EmptyStateProps } from "./EmptyState";

interface Props extends Failure {
  onRetry?: () => void;
  /** For use inside a card. */
  compact?: boolean;
}

function wordsFor({ error, offline, refused }: Failure): EmptyStateProps {
  if (offline) {
    return {
      icon: "cloud-off-outline",
      tone: "quiet",
      title: "This needs a connection",
      message: "It will load as soon as you are connected.",
    };
  }
  if (refused === 403) {
    return {
      icon: "lock-outline",
      tone: "warn",
      title: "You are not allowed to see this",
      message: "If you need it, ask an admin of the community about your role.",
    };
  }
  if (refused === 404) {
    return {
      icon: "help-circle-outline",
      title: error ?? "Not found",
      message: "The link may be wrong, or for another account.",
    };
  }
  return {
    icon: "alert-circle-outline",
    tone: "danger",
    title: "This didn't load",
    message: error,
  };
}

/** Stands in for content that could not be loaded, and offers a retry only where one can help. */
export function ErrorState({ onRetry, compact, ...failure }: Props): ReactNode {
  const goBack = useContext(ScreenBack);
  const words = wordsFor(failure);
  if (!failure.refused) {
    const retry = onRetry && ({ label: "Try again", icon: "refresh", onPress: onRetry } as const);
    return <EmptyState {...words} compact={compact} action={retry} />;
  }
  const back = goBack && ({ label: "Go back", icon: "arrow-left", onPress: goBack } as const);
  return <EmptyState {...words} compact={compact} action={compact ? undefined : back} />;
}

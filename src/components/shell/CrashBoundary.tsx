import { Component, type ReactNode, useContext } from "react";
import { EmptyState } from "@/src/components/EmptyState";
import { Screen } from "@/src/components/Screen";
import { useServices } from "@/src/context";
import { ScreenBack } from "@/src/context/screen";

interface Props {
  /** Without it, the way out is to draw the same screen again. */
  onBack?: () => void;
  report: (error: unknown) => void;
  children: ReactNode;
}

class Boundary extends Component<Props> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.report(error);
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.crashed) return children;
    const retry = (): void => this.setState({ crashed: false });
    return (
      <Screen width="narrow">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This screen stopped working"
          message="Everything that you saved is safe."
          action={
            onBack
              ? { label: "Go back", icon: "arrow-left", onPress: onBack }
              : { label: "Try again", icon: "refresh", onPress: retry }
          }
        />
      </Screen>
    );
  }
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const onBack = useContext(ScreenBack);
  const { crashes, offline, queryClient } = useServices();

  function report(error: unknown): void {
    crashes.report(error);
    if (offline.get()) return;
    // A stored answer that caused the crash would cause it again before it could be replaced.
    // The screen lets go of its reads only after this call.
    setTimeout(() =>
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 }),
    );
  }

  return (
    <Boundary onBack={onBack} report={report}>
      {children}
    </Boundary>
  );
}

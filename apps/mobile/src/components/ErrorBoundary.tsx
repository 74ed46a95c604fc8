import { Component, type ReactNode } from "react";
import { i18n } from "../i18n/i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScreenFrame } from "./ScreenFrame";
import { ScrollArea } from "./ScrollArea";

type ErrorBoundaryProps = {
  onError: (error: unknown) => void;
  /** Offers a way out of a screen that fails again on every attempt. */
  onBack?: () => void;
  /** Set where a header and background already surround `children`. */
  isEmbedded?: boolean;
  children: ReactNode;
};

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { onBack, isEmbedded, children } = this.props;
    if (!this.state.hasError) return children;

    const fallback = (
      <ScrollArea isCentered>
        <EmptyState
          icon="Danger"
          tone="error"
          title={i18n.t("errors.crashTitle")}
          message={i18n.t("errors.crashMessage")}
          isPlain
        >
          <Button
            label={i18n.t("common.retry")}
            size="large"
            onPress={() => this.setState({ hasError: false })}
          />
          {onBack && <Button label={i18n.t("common.back")} variant="text" onPress={onBack} />}
        </EmptyState>
      </ScrollArea>
    );
    return isEmbedded ? fallback : <ScreenFrame>{fallback}</ScreenFrame>;
  }
}

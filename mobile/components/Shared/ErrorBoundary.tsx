import { Component, type ReactNode } from "react";

import { reportError } from "@/lib/device/crashReports";
import { i18n } from "@/lib/i18n";
import { EmptyState } from "./States";

type State = { crashed: boolean };

/** Turns a crash while drawing into a message and a way back, in place of a blank screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="bug-outline"
        tone="bad"
        title={i18n.t("common.crash.title")}
        hint={i18n.t("common.crash.hint")}
        action={{ label: i18n.t("common.crash.action"), onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}

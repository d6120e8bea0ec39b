import { reloadAppAsync } from "expo";
import { Component } from "react";
import { PRODUCT_NAME } from "#rules";
import { reportError } from "@/platform/crashReports";
import EmptyState from "./EmptyState";
import Screen from "./Screen";

/** Keeps a screen that fails to load or draw from taking the app with it. */
export default class CrashGuard extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title={PRODUCT_NAME} onBack={this.props.onBack}>
        <EmptyState
          icon="construct-outline"
          title="This screen didn't load"
          text="Your rides are safe. Check your connection, then reload."
          actionLabel="Reload"
          onAction={reloadAppAsync}
        />
      </Screen>
    );
  }
}

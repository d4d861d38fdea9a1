import type { BackButton } from "../../lib/backButton";

export class FakeBackButton implements BackButton {
  listener: (() => void) | null = null;

  interceptPress(listener: () => void) {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}

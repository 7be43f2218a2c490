import { useEffect, type PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the screen and holds focus. Escape and Back close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useBrowserBack(onClose);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Takes over the browser's Back button, which would change the screen under an open dialog. */
function useBrowserBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    function takeOver(event: NavigateEvent) {
      if (event.navigationType !== "traverse" || !event.userInitiated) return;
      event.preventDefault();
      onBack();
    }
    // Older browsers have no `navigation`. There the dialog stays until it is closed.
    window.navigation?.addEventListener("navigate", takeOver);
    return () => window.navigation?.removeEventListener("navigate", takeOver);
  }, [onBack]);
}

import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import { useBrowserBack } from "./useBrowserBack";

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

import type { PropsWithChildren } from "react";
import { Modal } from "react-native";

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the screen and holds focus. Escape and Android's Back close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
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

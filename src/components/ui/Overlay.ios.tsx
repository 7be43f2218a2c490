import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./Overlay";

/** Not a native modal: iOS can't show the message sheet, or a second dialog, while one closes. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

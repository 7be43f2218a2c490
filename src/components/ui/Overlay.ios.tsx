import type { Context } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./Overlay";

// As in a Modal, a list in here is not inside the page's ScrollView. The types leave this out.
const EnclosingScroll = (ScrollView as unknown as { Context: Context<null> }).Context;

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
        <EnclosingScroll value={null}>{children}</EnclosingScroll>
      </View>
    </FullWindowOverlay>
  );
}

import { View } from "react-native";
import ToastManager from "toastify-react-native";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

function Notice({ text }: { text: string }) {
  return (
    <View style={useStyles().notice}>
      <LiveText urgent size="secondary" tone="onAccent">
        {text}
      </LiveText>
    </View>
  );
}

// Clear of the tab bar and the main button, and far from the header and the search box.
const ABOVE_MAIN_BUTTON = 152;

const RENDERERS = { default: ({ text1 }: { text1: string }) => <Notice text={text1} /> };

/** Shows what `showNotice` is given. Taps pass through it to the screen. */
export function NoticeHost() {
  return (
    <View style={useStyles().host}>
      <ToastManager
        config={RENDERERS}
        useModal={false}
        showProgressBar={false}
        position="bottom"
        bottomOffset={ABOVE_MAIN_BUTTON}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: { position: "absolute", bottom: 0, start: 0, end: 0, pointerEvents: "none" },
  notice: {
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.accent,
    pointerEvents: "none"
  }
}));

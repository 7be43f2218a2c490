import { View } from "react-native";
import ToastManager from "toastify-react-native";
import { Glyph } from "@/components/ui/Glyph";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { BAR_TEXT_GROWTH, CORNER, SPACE } from "@/constants/tokens";

function Notice({ text }: { text: string }) {
  return (
    <Row testID="notice" style={useStyles().notice}>
      <Glyph name="information-outline" size={20} tone="muted" />
      <LiveText urgent size="secondary" maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={layout.fill}>
        {text}
      </LiveText>
    </Row>
  );
}

const RENDERERS = { default: ({ text1 }: { text1: string }) => <Notice text={text1} /> };

/** Shows what `showNotice` is given, over the title and so clear of the main button. Taps pass through it. */
export function NoticeHost() {
  return (
    <View style={useStyles().host}>
      <ToastManager
        config={RENDERERS}
        useModal={false}
        showProgressBar={false}
        position="top"
        topOffset={4}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: { position: "absolute", top: 0, start: 0, end: 0, pointerEvents: "none" },
  notice: {
    alignSelf: "stretch",
    minHeight: SPACE.xxl,
    marginHorizontal: SPACE.md,
    padding: SPACE.sm,
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
    pointerEvents: "none"
  }
}));

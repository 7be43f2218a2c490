import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";
import { layout } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { COLUMN_WIDTH } from "@/constants/tokens";
import { BuildLabel } from "./BuildLabel";
import { NoticeHost } from "./NoticeHost";

/** Keeps every screen clear of the system bars and the keyboard, in a phone-width column. */
export function AppFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <SafeAreaView style={layout.fill}>
          <BuildLabel />
          <View style={layout.fill}>
            {children}
            <NoticeHost />
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.page },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH }
}));

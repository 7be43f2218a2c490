import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER } from "@/constants/tokens";
import { initialsOf } from "@/logic/contacts/names";
import type { Contact } from "@/types/contact";

export const INITIALS_SIZE = 40;

export function Initials({ contact, size = INITIALS_SIZE }: { contact: Contact; size?: number }) {
  const styles = useStyles();
  const initials = initialsOf(contact);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <AppText
          strong
          size={size > INITIALS_SIZE ? "title" : "secondary"}
          tone="muted"
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      ) : (
        <Glyph name="account-outline" size={size / 2} tone="muted" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.full,
    backgroundColor: palette.field
  }
}));

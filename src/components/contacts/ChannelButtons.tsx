import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { layout } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { useFontScale } from "@/components/ui/useFontScale";
import { CORNER, SPACE } from "@/constants/tokens";
import { canUse, CHANNELS, type Channel } from "@/logic/contacts/channels";
import type { Contact } from "@/types/contact";

export const CHANNEL_LOOKS: Record<Channel, { label: string; icon: GlyphName }> = {
  text: { label: "Text", icon: "message-text-outline" },
  call: { label: "Call", icon: "phone-outline" },
  video: { label: "Video call", icon: "video-outline" },
  email: { label: "Email", icon: "email-outline" },
  whatsApp: { label: "WhatsApp", icon: "whatsapp" },
  instagram: { label: "Instagram", icon: "instagram" }
};

const WIDEST_LABEL = 80;

interface ChannelButtonsProps {
  contact: Contact;
  onPress: (channel: Channel) => void;
}

export function ChannelButtons({ contact, onPress }: ChannelButtonsProps) {
  const styles = useStyles();
  const minWidth = WIDEST_LABEL * useFontScale();
  return (
    <View style={styles.grid}>
      {CHANNELS.map((channel) => (
        <Tappable
          key={channel}
          label={CHANNEL_LOOKS[channel].label}
          disabled={!canUse(contact, channel)}
          onPress={() => onPress(channel)}
          style={[styles.button, { minWidth }]}
        >
          <Glyph name={CHANNEL_LOOKS[channel].icon} size={24} tone="accent" />
          <AppText strong size="pill" tone="accent" style={layout.centeredText}>
            {CHANNEL_LOOKS[channel].label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  // Three to a row, or fewer once large text makes them wider.
  button: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
    borderRadius: CORNER.md,
    backgroundColor: palette.tint
  }
}));

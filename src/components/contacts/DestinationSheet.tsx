import { MenuSheet } from "@/components/ui/MenuSheet";
import type { Channel, Destination } from "@/logic/contacts/channels";
import { CHANNEL_LOOKS } from "./ChannelButtons";

const GUESS_NOTE = "The country code is a guess. If it's wrong, add the right one with Edit.";

export interface DestinationSheetProps {
  channel: Channel;
  destinations: readonly Destination[];
  inWhatsApp: boolean;
  onPick: (address: string) => void;
  onClose: () => void;
}

export function DestinationSheet(props: DestinationSheetProps) {
  const { channel, destinations, inWhatsApp, onPick, onClose } = props;
  const look = CHANNEL_LOOKS[inWhatsApp ? "whatsApp" : channel];
  const isVideoInWhatsApp = inWhatsApp && channel === "video";
  const which = destinations.length > 1 ? "which" : "this";
  const question = `${look.label} ${which} ${channel === "email" ? "address" : "number"}?`;

  return (
    <MenuSheet
      title={isVideoInWhatsApp ? "Video call in WhatsApp" : question}
      items={destinations.map(({ address, label, guessed }) => ({
        label: guessed ?? address,
        detail: [label, guessed && GUESS_NOTE, isVideoInWhatsApp && "Tap the camera in the chat."]
          .filter(Boolean)
          .join(" · "),
        icon: look.icon,
        onPress: () => onPick(address)
      }))}
      onClose={onClose}
    />
  );
}

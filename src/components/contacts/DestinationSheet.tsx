import { MenuSheet } from "@/components/ui/MenuSheet";
import type { Channel, Destination } from "@/logic/addressBook/channels";
import { CHANNEL_LOOKS } from "./ChannelButtons";

export interface DestinationSheetProps {
  channel: Channel;
  destinations: readonly Destination[];
  throughWhatsApp: boolean;
  onPick: (address: string) => void;
  onClose: () => void;
}

export function DestinationSheet(props: DestinationSheetProps) {
  const { channel, destinations, throughWhatsApp, onPick, onClose } = props;
  const look = CHANNEL_LOOKS[throughWhatsApp ? "whatsApp" : channel];
  const question = `${look.label} which ${channel === "email" ? "address" : "number"}?`;

  return (
    <MenuSheet
      title={throughWhatsApp ? "Video call in WhatsApp" : question}
      items={destinations.map(({ address, label }) => ({
        label: address,
        detail: throughWhatsApp ? `${label} · tap the camera in the chat` : label,
        icon: look.icon,
        onPress: () => onPick(address)
      }))}
      onClose={onClose}
    />
  );
}

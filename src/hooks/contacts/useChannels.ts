import { useState } from "react";
import type { DestinationSheetProps } from "@/components/contacts/DestinationSheet";
import { useAddressBookStore } from "@/context/AddressBookContext";
import {
  destinationsOf,
  handOffFor,
  opensWhatsApp,
  type Channel,
  type PhoneSetup
} from "@/logic/contacts/channels";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { homeCountryOf } from "@/logic/numbers/homeCountry";
import {
  canSendTexts,
  openMessageSheet,
  sheetPlatform
} from "@/services/messageSheet/messageSheet";
import { showNotice } from "@/services/notices";
import { openInOtherApp } from "@/services/otherApps";
import type { Contact } from "@/types/contact";

async function startText(number: string) {
  const outcome = (await canSendTexts()) ? await openMessageSheet([number], "") : "unavailable";
  if (outcome === "unavailable") showNotice("This device can't send text messages");
  if (outcome === "failed") showNotice("The phone couldn't send that text.");
}

async function open(channel: Channel, address: string, phone: PhoneSetup) {
  if (channel === "text") return startText(dialableNumber(address));
  const { links, otherwise } = handOffFor(channel, address, phone);
  const opened = links.length > 0 && (await openInOtherApp(links));
  if (!opened && otherwise) showNotice(otherwise);
}

/** The six buttons of a contact's page. `choice` asks which number or address to use. */
export function useChannels(contact: Contact) {
  const book = useAddressBookStore();
  const [asked, setAsked] = useState<{ channel: Channel; phone: PhoneSetup }>();

  function openChannel(channel: Channel) {
    const { directory, region } = book.getState();
    const home = homeCountryOf(directory.contacts, region);
    const phone = { platform: sheetPlatform(), region, home };
    const [first, second] = destinationsOf(contact, channel, phone);
    if (!first) return;
    const isVideoInWhatsApp = channel === "video" && opensWhatsApp(channel, phone.platform);
    if (second || first.guessed || isVideoInWhatsApp) setAsked({ channel, phone });
    else void open(channel, first.address, phone);
  }

  const choice: DestinationSheetProps | undefined = asked && {
    channel: asked.channel,
    destinations: destinationsOf(contact, asked.channel, asked.phone),
    inWhatsApp: opensWhatsApp(asked.channel, asked.phone.platform),
    onPick: (address) => void open(asked.channel, address, asked.phone),
    onClose: () => setAsked(undefined)
  };
  return { openChannel, choice };
}

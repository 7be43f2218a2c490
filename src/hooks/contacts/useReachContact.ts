import { useState } from "react";
import type { DestinationSheetProps } from "@/components/contacts/DestinationSheet";
import { useAddressBook } from "@/context/AddressBookContext";
import {
  destinationsOf,
  goesThroughWhatsApp,
  handOffFor,
  type Channel
} from "@/logic/addressBook/channels";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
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

/** The six ways to reach a contact. `choice` is the question of which number or address to use. */
export function useReachContact(contact: Contact) {
  const region = useAddressBook((state) => state.region);
  const [asked, setAsked] = useState<Channel>();
  const platform = sheetPlatform();

  async function open(channel: Channel, address: string) {
    if (channel === "text") return startText(dialableNumber(address));
    const { links, otherwise } = handOffFor(channel, address, { region, platform });
    if (links.length === 0 || !(await openInOtherApp(links))) showNotice(otherwise);
  }

  function reach(channel: Channel) {
    const [first, second] = destinationsOf(contact, channel);
    if (second || goesThroughWhatsApp(channel, platform)) setAsked(channel);
    else if (first) void open(channel, first.address);
  }

  const choice: DestinationSheetProps | undefined = asked && {
    channel: asked,
    destinations: destinationsOf(contact, asked),
    throughWhatsApp: goesThroughWhatsApp(asked, platform),
    onPick: (address) => void open(asked, address),
    onClose: () => setAsked(undefined)
  };
  return { reach, choice };
}

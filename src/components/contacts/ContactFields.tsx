import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column, OutlinedCard } from "@/components/ui/Layout";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";
import { numberToText } from "@/logic/numbers/numberToText";
import type { Contact } from "@/types/contact";

interface ContactFieldsProps {
  contact: Contact;
  homeCountry: string;
}

export function ContactFields({ contact, homeCountry }: ContactFieldsProps) {
  const { middleName, nickname, phones, emails, instagram } = contact;
  const texted = phones.length > 1 ? numberToText(contact, homeCountry)?.phone : undefined;
  const fields = [
    ...phones.map((phone) => ({
      label: phoneLabelText(phone.label) + (phone === texted ? " · Send uses this one" : ""),
      value: phone.number
    })),
    ...emails.map((value) => ({ label: "Email", value })),
    ...(instagram ? [{ label: "Instagram", value: `@${instagram}` }] : []),
    ...(middleName ? [{ label: "Middle name", value: middleName }] : []),
    ...(nickname ? [{ label: "Nickname", value: nickname }] : [])
  ];

  return (
    <Column>
      <Heading>Details</Heading>
      {phones.length === 0 && (
        <AppText tone="muted">No number yet. Tap Edit to add one, so you can text them.</AppText>
      )}
      {fields.length > 0 && (
        <OutlinedCard gap="md">
          {fields.map(({ label, value }, index) => (
            <View key={index} accessible>
              <AppText size="secondary" tone="muted">
                {label}
              </AppText>
              <AppText selectable style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
        </OutlinedCard>
      )}
    </Column>
  );
}

// Keeps the groups of a number in order on a right-to-left phone.
const styles = StyleSheet.create({ value: { writingDirection: "ltr" } });

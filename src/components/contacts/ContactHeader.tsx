import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { displayName } from "@/logic/contacts/names";
import type { Contact } from "@/types/contact";
import { Initials } from "./Initials";

export function ContactHeader({ contact }: { contact: Contact }) {
  const name = displayName(contact);
  const company = contact.company?.trim();
  return (
    <Column gap="xs" style={styles.centred}>
      <Initials contact={contact} size={72} />
      <Heading size="title" style={styles.line}>
        {name}
      </Heading>
      {company && company !== name ? (
        <AppText tone="muted" style={styles.line}>
          {company}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  line: { alignSelf: "stretch", textAlign: "center" }
});

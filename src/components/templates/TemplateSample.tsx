import { AppText } from "@/components/ui/AppText";
import { OutlinedCard } from "@/components/ui/Layout";
import { renderMessage } from "@/logic/sending/rendering";
import type { Contact } from "@/types/contact";

const EXAMPLE_PERSON: Contact = {
  deviceContactId: "",
  firstName: "Jamie",
  lastName: "Lowell",
  company: "Fernway Homes",
  phones: [],
  emails: []
};

export function TemplateSample({ body }: { body: string }) {
  const text = renderMessage(body, EXAMPLE_PERSON);
  return (
    <OutlinedCard gap="xs">
      <AppText size="secondary" tone="muted">
        Sample, for Jamie Lowell of Fernway Homes
      </AppText>
      <AppText tone={text ? "text" : "muted"}>{text || "Your message will show here."}</AppText>
    </OutlinedCard>
  );
}

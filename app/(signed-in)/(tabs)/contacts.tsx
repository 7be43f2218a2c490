import { Page } from "@/components/ui/Page";

export default function ContactsRoute() {
  return <Page title="Contacts" />;
}

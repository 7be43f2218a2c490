import { useRouter } from "expo-router";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";

export default function NotFoundRoute() {
  const router = useRouter();
  return (
    <Page list title="Group Texting">
      <EmptyState icon="map-marker-question-outline" title="That link leads nowhere">
        <ActionButton label="Go to Contacts" onPress={() => router.dismissTo("/contacts")} />
      </EmptyState>
    </Page>
  );
}

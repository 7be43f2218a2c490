import { Page } from "@/components/ui/Page";

export default function SendRoute() {
  return <Page title="Send" />;
}

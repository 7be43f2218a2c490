import { Page } from "@/components/ui/Page";

export default function TemplatesRoute() {
  return <Page title="Templates" />;
}

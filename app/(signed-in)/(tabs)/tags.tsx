import { Page } from "@/components/ui/Page";

export default function TagsRoute() {
  return <Page title="Tags" />;
}

import { useRouter } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Page } from "@/components/ui/Page";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { groupBy } from "@/logic/groupBy";

export default function VideoLibraryRoute() {
  const router = useRouter();
  const goBack = useGoBack("/settings");

  return (
    <Page title="How-to videos" onBack={goBack}>
      <AppText size="secondary" tone="muted">
        Each is short, needs no sound, and has its steps written underneath.
      </AppText>
      {[...groupBy(HOW_TO_VIDEOS, ({ group }) => [group])].map(([group, videos]) => (
        <Column key={group} gap="xs">
          <Heading>{group}</Heading>
          {videos.map(({ id, title }) => (
            <MenuRow
              key={id}
              icon="play-circle-outline"
              endIcon="chevron-right"
              label={title}
              onPress={() => router.navigate({ pathname: "/settings/video/[id]", params: { id } })}
            />
          ))}
        </Column>
      ))}
    </Page>
  );
}

import { useRouter } from "expo-router";
import { VideoLibrary } from "@/components/settings/VideoLibrary";
import { AppText } from "@/components/ui/AppText";
import { Page } from "@/components/ui/Page";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { useGoBack } from "@/hooks/shell/useGoBack";

export default function VideoLibraryRoute() {
  const router = useRouter();
  const goBack = useGoBack("/settings");

  return (
    <Page title="How-to videos" onBack={goBack}>
      <AppText size="secondary" tone="muted">
        Each is short, needs no sound, and has its steps written underneath.
      </AppText>
      <VideoLibrary
        videos={HOW_TO_VIDEOS}
        onOpen={(id) => router.navigate({ pathname: "/settings/video/[id]", params: { id } })}
      />
    </Page>
  );
}

import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { VideoScreen } from "@/components/settings/VideoScreen";
import { VideoSteps } from "@/components/settings/VideoSteps";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { VIDEO_FILES } from "@/constants/videoFiles";
import { useGoBack } from "@/hooks/shell/useGoBack";

export default function VideoRoute() {
  const router = useRouter();
  const goBack = useGoBack("/settings/videos");
  const { id } = useLocalSearchParams<{ id: string }>();
  const video = HOW_TO_VIDEOS.find((one) => one.id === id);
  if (!video) return <Redirect href="/settings/videos" />;
  const next = HOW_TO_VIDEOS[HOW_TO_VIDEOS.indexOf(video) + 1];

  return (
    <Page title={video.title} onBack={goBack}>
      <VideoScreen file={VIDEO_FILES[video.id]} />
      <VideoSteps steps={Object.values(video.steps)} />
      {next && (
        <ActionButton
          kind="second"
          label={`Next: ${next.title}`}
          onPress={() =>
            router.replace({ pathname: "/settings/video/[id]", params: { id: next.id } })
          }
        />
      )}
    </Page>
  );
}

import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { StyleSheet } from "react-native";
import { VideoScreen } from "@/components/settings/VideoScreen";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column, layout, Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { HOW_TO_VIDEOS } from "@/constants/howToVideos";
import { SPACE } from "@/constants/tokens";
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
      <VideoScreen id={video.id} />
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

function VideoSteps({ steps }: { steps: readonly string[] }) {
  return (
    <Column>
      <Heading>Steps</Heading>
      <Column role="list">
        {steps.map((step, index) => (
          <Row key={step} accessible role="listitem" style={styles.step}>
            <AppText strong tone="accent" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={layout.fill}>{step}</AppText>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
  number: { minWidth: SPACE.md }
});

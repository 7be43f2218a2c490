import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { themedStyles } from "@/components/ui/themedStyles";
import { VIDEO_FRAME } from "@/constants/howToVideos";
import { CORNER } from "@/constants/tokens";

const SHAPE = VIDEO_FRAME.width / (VIDEO_FRAME.captionHeight + VIDEO_FRAME.screenHeight);
/** Leaves room to see that the steps follow. */
const SHARE_OF_WINDOW = 0.68;

/** Plays a bundled video, with the phone's own controls. */
export function VideoScreen({ file }: { file: number }) {
  const styles = useStyles();
  const width = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW * SHAPE);
  const player = useVideoPlayer(file, (created) => {
    // The videos are silent, so they should not stop the user's music.
    created.muted = true;
    created.audioMixingMode = "mixWithOthers";
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useEffect(() => player.play(), [player]);

  if (status === "error") {
    return <Callout tone="danger" message="This video can't be played. Follow the steps below." />;
  }
  return (
    <View style={[styles.frame, { width }]}>
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        // Android's default surface ignores rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignSelf: "center",
    maxWidth: "100%",
    aspectRatio: SHAPE,
    overflow: "hidden",
    borderRadius: CORNER.md,
    // The border is thick, so that nobody takes the video for a screen that can be tapped.
    borderWidth: 4,
    borderColor: palette.outline,
    backgroundColor: palette.outline
  },
  video: { ...StyleSheet.absoluteFill, width: "100%", height: "100%" }
}));

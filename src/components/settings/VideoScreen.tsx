import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { themedStyles } from "@/components/ui/themedStyles";
import { VIDEO_FRAME, type VideoId } from "@/constants/howToVideos";
import { CORNER } from "@/constants/tokens";

const SHAPE = VIDEO_FRAME.width / (VIDEO_FRAME.captionHeight + VIDEO_FRAME.screenHeight);
/** Leaves room to see that the steps follow. */
const SHARE_OF_WINDOW = 0.68;

/** Plays a bundled video, with the phone's own controls. */
export function VideoScreen({ id }: { id: VideoId }) {
  const styles = useStyles();
  const width = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW * SHAPE);
  const player = useVideoPlayer(VIDEO_FILES[id], (created) => {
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

/** Kept out of howToVideos.ts, which the recorder imports in Node, where these would not load. */
const VIDEO_FILES: Record<VideoId, number> = {
  "tag-people": require("../../../assets/videos/tag-people.mp4"),
  "nest-tags": require("../../../assets/videos/nest-tags.mp4"),
  "move-tag": require("../../../assets/videos/move-tag.mp4"),
  "merge-tags": require("../../../assets/videos/merge-tags.mp4"),
  "delete-tag": require("../../../assets/videos/delete-tag.mp4"),
  "drill-down": require("../../../assets/videos/drill-down.mp4"),
  "all-or-any": require("../../../assets/videos/all-or-any.mp4"),
  "leave-out-tag": require("../../../assets/videos/leave-out-tag.mp4"),
  "text-a-tag": require("../../../assets/videos/text-a-tag.mp4"),
  "edit-one-text": require("../../../assets/videos/edit-one-text.mp4"),
  "large-tag": require("../../../assets/videos/large-tag.mp4"),
  "do-not-text": require("../../../assets/videos/do-not-text.mp4"),
  "pick-people": require("../../../assets/videos/pick-people.mp4"),
  "group-text": require("../../../assets/videos/group-text.mp4"),
  "finish-later": require("../../../assets/videos/finish-later.mp4"),
  "send-history": require("../../../assets/videos/send-history.mp4"),
  "save-template": require("../../../assets/videos/save-template.mp4"),
  "use-template": require("../../../assets/videos/use-template.mp4"),
  "file-templates": require("../../../assets/videos/file-templates.mp4"),
  "find-contact": require("../../../assets/videos/find-contact.mp4"),
  "add-contact": require("../../../assets/videos/add-contact.mp4")
};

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

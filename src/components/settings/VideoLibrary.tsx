import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import type { HowToVideo, VideoId } from "@/constants/howToVideos";

interface VideoLibraryProps {
  videos: readonly HowToVideo[];
  onOpen: (id: VideoId) => void;
}

export function VideoLibrary({ videos, onOpen }: VideoLibraryProps) {
  const groups = [...new Set(videos.map((video) => video.group))];

  return groups.map((group) => (
    <Column key={group} gap="xs">
      <Heading>{group}</Heading>
      {videos
        .filter((video) => video.group === group)
        .map(({ id, title }) => (
          <MenuRow
            key={id}
            icon="play-circle-outline"
            endIcon="chevron-right"
            label={title}
            onPress={() => onOpen(id)}
          />
        ))}
    </Column>
  ));
}

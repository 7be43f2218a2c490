import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import type { HowToVideo, VideoId } from "@/constants/howToVideos";
import { groupBy } from "@/logic/groupBy";

interface VideoLibraryProps {
  videos: readonly HowToVideo[];
  onOpen: (id: VideoId) => void;
}

export function VideoLibrary({ videos, onOpen }: VideoLibraryProps) {
  const groups = groupBy(videos, ({ group }) => [group]);
  return [...groups].map(([group, inGroup]) => (
    <Column key={group} gap="xs">
      <Heading>{group}</Heading>
      {inGroup.map(({ id, title }) => (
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

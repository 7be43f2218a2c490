import type { VideoId } from "./howToVideos";

/** Apart from the list, which the recorder reads outside the bundler. */
export const VIDEO_FILES: Record<VideoId, number> = {
  "tag-people": require("../../assets/videos/tag-people.mp4"),
  "nest-tags": require("../../assets/videos/nest-tags.mp4"),
  "move-tag": require("../../assets/videos/move-tag.mp4"),
  "merge-tags": require("../../assets/videos/merge-tags.mp4"),
  "delete-tag": require("../../assets/videos/delete-tag.mp4"),
  "drill-down": require("../../assets/videos/drill-down.mp4"),
  "all-or-any": require("../../assets/videos/all-or-any.mp4"),
  "leave-out-tag": require("../../assets/videos/leave-out-tag.mp4"),
  "text-a-tag": require("../../assets/videos/text-a-tag.mp4"),
  "edit-one-text": require("../../assets/videos/edit-one-text.mp4"),
  "large-tag": require("../../assets/videos/large-tag.mp4"),
  "do-not-text": require("../../assets/videos/do-not-text.mp4"),
  "pick-people": require("../../assets/videos/pick-people.mp4"),
  "group-text": require("../../assets/videos/group-text.mp4"),
  "finish-later": require("../../assets/videos/finish-later.mp4"),
  "send-history": require("../../assets/videos/send-history.mp4"),
  "save-template": require("../../assets/videos/save-template.mp4"),
  "use-template": require("../../assets/videos/use-template.mp4"),
  "file-templates": require("../../assets/videos/file-templates.mp4"),
  "find-contact": require("../../assets/videos/find-contact.mp4"),
  "add-contact": require("../../assets/videos/add-contact.mp4")
};

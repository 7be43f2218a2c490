import type { VIDEO_SCRIPTS, VideoId } from "@/constants/howToVideos";
import type { Camera } from "./camera";
import type { Controls } from "./controls";
import type { Setting } from "./studio";

type Action = (phone: Camera & Controls) => Promise<void>;

export interface Scene<Step extends PropertyKey = string> extends Setting {
  steps: Record<Step, Action>;
}

type Scripts = typeof VIDEO_SCRIPTS;

/** A scene for each video of a group, with an action for each of its written steps and no others. */
export type ScenesOf<Group extends Scripts[VideoId]["group"]> = {
  [Id in VideoId as Scripts[Id]["group"] extends Group ? Id : never]: Scene<
    keyof Scripts[Id]["steps"]
  >;
};

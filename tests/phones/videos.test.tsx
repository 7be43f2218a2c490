import { act, screen } from "@testing-library/react-native";
import { HOW_TO_VIDEOS, VIDEO_SCRIPTS } from "@/constants/howToVideos";
import { fakeVideo } from "./fakes/expo-video";
import { launchApp, press } from "./support/launchApp";

function expectSteps(id) {
  for (const step of Object.values(VIDEO_SCRIPTS[id].steps)) {
    expect(screen.getByText(step)).toBeOnTheScreen();
  }
}

it("plays a video from the library in silence, goes on to the next, and returns", async () => {
  await launchApp("/settings/videos");
  for (const name of ["Tags", "Filters", "Sending", "Templates", "Contacts"]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
  const titles = HOW_TO_VIDEOS.map(({ title }) => title).join("|");
  expect(screen.getAllByRole("button", { name: new RegExp(titles) })).toHaveLength(21);

  await press("Move a tag");
  expectSteps("move-tag");
  expect(fakeVideo.players).toMatchObject([
    { playing: true, muted: true, audioMixingMode: "mixWithOthers" }
  ]);

  await press("Next: Merge two tags");
  expectSteps("merge-tags");
  expect(fakeVideo.players).toHaveLength(2);

  await press("Back");
  expect(screen.getByRole("heading", { name: "How-to videos" })).toBeOnTheScreen();
});

it("says when a video can't be played, and keeps its steps", async () => {
  await launchApp("/settings/video/group-text");
  act(() => fakeVideo.players[0].fail());
  expect(screen.getByText(/This video can't be played/)).toBeOnTheScreen();
  expectSteps("group-text");
});

import { createElement, useMemo } from "react";

export const fakeVideo = {
  /** Every player that was made, oldest first. */
  players: []
};

function createPlayer(source) {
  const listeners = new Set();
  return {
    source,
    status: "loading",
    playing: false,
    muted: false,
    audioMixingMode: "auto",
    play() {
      this.playing = true;
    },
    addListener(event, listener) {
      if (event === "statusChange") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** As when the phone has no decoder free. */
    fail() {
      Object.assign(this, { status: "error", playing: false });
      for (const listener of listeners) listener({ status: "error", error: { message: "Failed" } });
    }
  };
}

function startPlayer(source, setup) {
  const player = createPlayer(source);
  setup?.(player);
  fakeVideo.players.push(player);
  return player;
}

export function useVideoPlayer(source, setup) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The real hook runs `setup` once a source.
  return useMemo(() => startPlayer(source, setup), [source]);
}

export function VideoView(props) {
  return createElement("VideoView", props);
}

export function reset() {
  fakeVideo.players = [];
}

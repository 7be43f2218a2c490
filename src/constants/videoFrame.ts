/** A how-to video is a band of captions above the app's screen. `scale` is pixels to the point. */
export const VIDEO_FRAME = {
  width: 400,
  captionHeight: 88,
  screenHeight: 720,
  scale: 2
} as const;

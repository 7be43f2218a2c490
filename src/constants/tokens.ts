export const SPACE = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const CORNER = { sm: 10, md: 16, lg: 24, full: 999 } as const;

export const FONT = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold" } as const;

export const TEXT_SIZE = { title: 22, body: 17, secondary: 15, pill: 14, caption: 12 } as const;

/** Titles and banners never scroll away, so a large text setting scales them only this much. */
export const BAR_TEXT_GROWTH = 1.35;

export const TOUCH_TARGET = 44;
export const MAIN_BUTTON_HEIGHT = 56;

/** On a wide window the app is a column this wide. */
export const COLUMN_WIDTH = 480;

export const LIGHT_PALETTE = {
  page: "#F7F3EC",
  field: "#ECE7DD",
  tint: "#D5E5E0",
  text: "#1F2726",
  muted: "#4F5B59",
  outline: "#717E7B",
  hairline: "#D6D2C7",
  accent: "#1F5049",
  onAccent: "#FFFFFF",
  warning: "#7A4E00",
  danger: "#962F2A",
  scrim: "rgba(23, 29, 28, 0.5)"
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  page: "#171D1C",
  field: "#212928",
  tint: "#2A3A37",
  text: "#ECF0EC",
  muted: "#A9B5B1",
  outline: "#7C8A86",
  hairline: "#343E3C",
  accent: "#86BFB2",
  onAccent: "#10211E",
  warning: "#E3B566",
  danger: "#EE9087",
  scrim: "rgba(0, 0, 0, 0.65)"
};

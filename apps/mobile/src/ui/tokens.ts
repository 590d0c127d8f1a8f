const brandColors = {
  onBrand: "#FFFFFF",
  onBrandSecondary: "#B4D9CE",
  accent: "#A4EFCD",
  onAccent: "#06302A",
  warningFill: "#F4B650",
  logo: "#0A6B5B",
  geofenceFill: "rgba(25, 181, 143, 0.17)",
  scrim: "rgba(13, 20, 18, 0.56)",
  transparent: "transparent",
};

export const lightColors = {
  ...brandColors,
  background: "#F6F4EF",
  surface: "#FFFFFF",
  surfaceMuted: "#ECE9E1",
  surfaceRaised: "#FFFFFF",
  inverseSurface: "#22302C",
  brandSurface: "#07423A",
  brandSurfaceRaised: "#14574D",
  border: "#E6E2D9",
  borderStrong: "#828A85",
  textPrimary: "#13211E",
  textSecondary: "#56625E",
  primary: "#0A6B5B",
  primarySubtle: "#DFF1EA",
  onPrimary: "#FFFFFF",
  onInverse: "#FFFFFF",
  warning: "#874A00",
  warningSubtle: "#FDEED2",
  danger: "#B3281E",
  dangerSubtle: "#FCE9E5",
  location: "#1F6FDB",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: "#0D1412",
  surface: "#18211F",
  surfaceMuted: "#25302D",
  surfaceRaised: "#36433F",
  inverseSurface: "#E3E9E6",
  brandSurface: "#0C3932",
  brandSurfaceRaised: "#174D44",
  border: "#2A3532",
  borderStrong: "#74837E",
  textPrimary: "#EFF3F0",
  textSecondary: "#A2B0AB",
  primary: "#72DAB8",
  primarySubtle: "#153A32",
  onPrimary: "#06302A",
  onInverse: "#13211E",
  warning: "#F6C36E",
  warningSubtle: "#3B2D13",
  danger: "#FF9D91",
  dangerSubtle: "#43201C",
  location: "#6FAEFF",
};

/** Pairs of a fill and the color of text and icons on it. */
export const tones = {
  neutral: { fill: "surfaceMuted", content: "textSecondary" },
  active: { fill: "primary", content: "onPrimary" },
  success: { fill: "primarySubtle", content: "primary" },
  warning: { fill: "warningSubtle", content: "warning" },
  danger: { fill: "dangerSubtle", content: "danger" },
  onBrand: { fill: "brandSurfaceRaised", content: "accent" },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { light: "#F8DFD2", dark: "#7C3516" },
  { light: "#DCE7F3", dark: "#244B75" },
  { light: "#E6EBCB", dark: "#48541A" },
  { light: "#EFDDE9", dark: "#6F2D5A" },
  { light: "#F5E7BF", dark: "#664C08" },
  { light: "#D5ECE5", dark: "#0A5548" },
] as const;

// Android ignores fontWeight for a font loaded at runtime, so each weight is its own family.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  display: {
    fontFamily: fontFamilies.semibold,
    fontSize: 60,
    lineHeight: 64,
    letterSpacing: -2.4,
  },
  title1: {
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.8,
  },
  title2: {
    fontFamily: fontFamilies.semibold,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  bodySmall: {
    fontFamily: fontFamilies.regular,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  captionStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
  caption: {
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
  micro: {
    fontFamily: fontFamilies.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0,
  },
};

export type TextVariant = keyof typeof typography;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, full: 999 };

export const MIN_TOUCH_SIZE = 48;
export const MAX_FONT_SCALE = 1.6;
export const FLOATING_SHADOW = "0 4px 12px rgba(19, 33, 30, 0.16)";

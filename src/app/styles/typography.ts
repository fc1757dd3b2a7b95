import type { TextStyle } from 'react-native';

/** One family per weight: each is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Upper bound of the system text scale in bars and grids, whose width cannot grow. Content is not bounded. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Upper bound of the system text scale for a `title` that does not scroll. It stays larger than `body` at 200%. */
export const MAX_TITLE_FONT_SCALE = 1.6;

/** Type for the initials in an avatar whose diameter is `avatarSize`. */
export function getInitialsStyle(avatarSize: number): TextStyle {
  return {
    fontFamily: fontFamilies.semibold,
    fontSize: Math.max(textStyles.micro.fontSize, Math.round(avatarSize * 0.38)),
    lineHeight: avatarSize,
  };
}

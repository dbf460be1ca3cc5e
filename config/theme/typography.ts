export const FONTS = {
  displayExtraBold: 'Baloo2-ExtraBold',
  displayBold: 'Baloo2-Bold',
  bodyBold: 'Quicksand-Bold',
  bodySemiBold: 'Quicksand-SemiBold',
} as const;

/** Leaves room for stacked Vietnamese diacritics. */
export const LINE_HEIGHT_RATIO = 1.4;

export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.displayExtraBold, fontSize: 38},
  title: {fontFamily: FONTS.displayExtraBold, fontSize: 28},
  heading: {fontFamily: FONTS.displayBold, fontSize: 24},
  number: {fontFamily: FONTS.displayExtraBold, fontSize: 22},
  button: {fontFamily: FONTS.displayExtraBold, fontSize: 19},
  badge: {fontFamily: FONTS.displayExtraBold, fontSize: 16},
  body: {fontFamily: FONTS.bodyBold, fontSize: 16},
  paragraph: {fontFamily: FONTS.bodySemiBold, fontSize: 15},
  caption: {fontFamily: FONTS.bodySemiBold, fontSize: 13},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Each is both a file's name and its PostScript name, so it works on both platforms. */
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  serif: 'RobotoSerif-Regular',
  serifMedium: 'RobotoSerif-Medium',
};

export const textStyles = {
  display: {
    fontFamily: fonts.serif,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1.2,
  },
  title: {
    fontFamily: fonts.serifMedium,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.7,
  },
  heading: {
    fontFamily: fonts.serifMedium,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.4,
  },
  subhead: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  microStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof textStyles;

export const MAX_TEXT_SCALE = 2;
/** For text in a shape of fixed size, such as an arch. */
export const SMALL_BOX_SCALE = 1.3;

/** Big type grows less with large text, as it does in the phone's own apps. */
export const HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.7,
};

const LONG_NAME = 16;

/** A long name is set smaller, so that its words stay whole. */
export const variantForName = (name: string): TextVariant =>
  name.length > LONG_NAME ? 'heading' : 'title';

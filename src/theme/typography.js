import {RFValue} from 'react-native-responsive-fontsize';

const REFERENCE_SCREEN_HEIGHT = 812;

// One family per weight: Android falls back to the system font when a custom
// font also gets `fontWeight`.
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const scaleSize = size =>
  Math.min(Math.max(RFValue(size, REFERENCE_SCREEN_HEIGHT), size), size * 1.1);

/** `maxScale` caps the phone's text size setting for this variant. */
const createVariant = (fontFamily, fontSize, lineHeight, maxScale = 2) => ({
  fontFamily,
  fontSize: scaleSize(fontSize),
  lineHeight: scaleSize(lineHeight),
  maxScale,
});

export const TEXT_VARIANTS = {
  display: createVariant(FONTS.bold, 36, 48, 1.2),
  title: createVariant(FONTS.bold, 21, 30, 1.5),
  heading: createVariant(FONTS.bold, 16, 24, 1.8),
  button: createVariant(FONTS.semiBold, 15, 22, 1.5),
  input: createVariant(FONTS.regular, 15, 22),
  body: createVariant(FONTS.regular, 14, 20),
  bodyStrong: createVariant(FONTS.semiBold, 14, 20),
  label: createVariant(FONTS.medium, 13, 19),
  caption: createVariant(FONTS.regular, 12, 18),
  captionStrong: createVariant(FONTS.semiBold, 12, 18),
  // Tab and chart labels sit in fixed columns that cannot wrap.
  columnLabel: createVariant(FONTS.medium, 12, 18, 1.15),
};

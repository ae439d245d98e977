export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sheet: 24, photo: 20, card: 16, input: 12, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  bar: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
};

export const shadows = {
  control: { boxShadow: '0 1px 4px rgba(23, 20, 26, 0.16)' },
  floating: { boxShadow: '0 4px 16px rgba(23, 20, 26, 0.2)' },
};

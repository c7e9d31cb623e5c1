export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { field: 10, card: 12, sheet: 20, pill: 999 };

export const textSize = {
  tiny: 12,
  small: 13,
  body: 15,
  heading: 17,
  title: 24,
  display: 44,
};

export const fontFamily = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export const TOUCH_SIZE = 44;

export const darkColors = {
  page: '#000000',
  card: '#1C1C1C',
  raised: '#272727',
  tabBar: '#111111',
  line: '#363636',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  muted: '#A8A8A8',
  accentFill: '#62C268',
  onAccent: '#06210A',
  accent: '#62C268',
  warning: '#F2B441',
  danger: '#FF7A70',
  alertFill: '#D92B2B',
  onAlert: '#FFFFFF',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  ...darkColors,
  page: '#FFFFFF',
  card: '#F6F6F6',
  raised: '#E9E9E9',
  tabBar: '#F1F1F1',
  line: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#000000',
  muted: '#5F5F5F',
  accent: '#1E7228',
  warning: '#8A5A00',
  danger: '#C22A22',
};

/** The colors that text and icons may take. */
export type Tone =
  'text' | 'muted' | 'accent' | 'warning' | 'danger' | 'onAccent' | 'onAlert';

import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

export const colors = {
  ground: '#003262',
  panel: '#012B57',
  panelDeep: '#0B274A',
  field: '#0B1226',
  border: '#0C4A6E',
  fieldBorder: '#6483A8',
  track: '#1B4B7A',
  gold: '#FDB515',
  title: '#FFCD00',
  figure: '#93C5FD',
  sky: '#0EA5E9',
  text: '#E6ECF0',
  muted: '#A8B3CF',
  ink: '#071C36',
  cardFront: '#FFFFFF',
  cardBack: '#FDB515',
  spokenOnCard: '#BAE6FD',
  right: '#4ADE80',
  rightGround: '#0F4A35',
  wrong: '#FCA5A5',
  wrongGround: '#63202B',
  pressed: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(2, 8, 23, 0.72)',
  clear: 'transparent',
};

export const headerGradient = [colors.panelDeep, colors.ground];

/** From box 0 to box 5. */
export const boxColors = ['#7C93B5', '#38A3DC', '#5CC4E8', '#A9DCC3', '#F4D06F', colors.gold];

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { small: 8, control: 14, panel: 20, card: 24, round: 999 };
export const size = { target: 44, control: 48, column: 720, page: 1120, twoColumns: 720 };
export const shadow = { boxShadow: '0 6px 14px rgba(0, 0, 0, 0.25)' };

// Each weight is a family of its own, since Android picks no weights within a bundled font.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = { regular: family('NunitoSemiBold'), heavy: family('NunitoExtraBold') };

export const type = {
  display: { fontFamily: fonts.heavy, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 28 },
  panelTitle: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, color: colors.title },
  strong: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.muted },
  figure: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 20, color: colors.figure },
};

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: radius.control,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.gold,
    onPrimary: colors.ink,
    secondary: colors.sky,
    onSecondary: colors.ink,
    background: colors.field,
    onBackground: colors.text,
    surface: colors.panel,
    onSurface: colors.text,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.muted,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: colors.wrong,
    backdrop: colors.scrim,
  },
};

export const navigationColors = {
  primary: colors.gold,
  background: colors.ground,
  card: colors.field,
  text: colors.text,
  border: colors.border,
  notification: colors.gold,
};

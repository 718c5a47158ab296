import { colors, fonts } from '../constants/theme';

const createFontStyle = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const NAVIGATION_THEME = {
  dark: true,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.page,
    text: colors.title,
    border: colors.border,
    notification: colors.solid,
  },
  fonts: {
    regular: createFontStyle(fonts.regular),
    medium: createFontStyle(fonts.semiBold),
    bold: createFontStyle(fonts.semiBold),
    heavy: createFontStyle(fonts.bold),
  },
};

export const colors = {
  page: '#010914',
  surface: '#010E1E',
  raised: '#111D2E',
  border: '#1A2D45',
  outline: '#3C69A0',
  title: '#FFFFFF',
  body: '#C5D0DC',
  muted: '#7A8A9C',
  accent: '#3A8FC7',
  action: '#7FB6FF',
  solid: '#006FF9',
  warning: '#F5A623',
  error: '#FF6B6B',
  success: '#7BC47F',
  actionFill: 'rgba(0, 111, 249, 0.08)',
  accentTint: 'rgba(58, 143, 199, 0.15)',
  warningTint: 'rgba(245, 166, 35, 0.12)',
  errorTint: 'rgba(255, 107, 107, 0.12)',
  successTint: 'rgba(123, 196, 127, 0.12)',
  highlight: 'rgba(0, 111, 249, 0.4)',
  disc: 'rgba(0, 111, 249, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const gradients = {
  hero: ['#011A35', colors.surface],
  meter: ['#1A4A7C', colors.accent],
};

/** Background that goes with each text tone. */
export const toneColors = {
  body: colors.raised,
  muted: colors.raised,
  action: colors.accentTint,
  warning: colors.warningTint,
  error: colors.errorTint,
  success: colors.successTint,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radii = { card: 10, control: 12, sheet: 16, round: 999 };

export const sizes = { touchTarget: 48, avatar: 42, maxContentWidth: 640 };

// Each weight is its own family, because Android ignores fontWeight for fonts loaded at run time.
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  heading: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, color: colors.title },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25, color: colors.title },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.body },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, color: colors.body },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, color: colors.muted },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17, color: colors.muted },
};

export const pressedStyle = { opacity: 0.6 };

export const disabledStyle = { opacity: 0.45 };

/** Centers content in a column of readable width on tablets. */
export const columnStyle = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' };

export const panelStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radii.card,
};

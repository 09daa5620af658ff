export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1E2830',
  border: '#26313A',
  textPrimary: '#F7FAFC',
  textSecondary: '#B8C4CC',
  textMuted: '#8A98A3',
  accent: '#7DD3FC',
  accentSoft: '#16303D',
  onAccent: '#0A1117',
  danger: '#F87171',
  dangerSoft: '#36201F',
  warning: '#F59E0B',
  warningSoft: '#33290F',
  favorite: '#F59E0B',
  success: '#34D399',
  successSoft: '#12302A',
  backdrop: '#000000',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F4F7F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EFF3',
  border: '#D9E1E7',
  textPrimary: '#101418',
  textSecondary: '#3C4650',
  textMuted: '#5A6873',
  accent: '#0369A1',
  accentSoft: '#DFF1FC',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  dangerSoft: '#FDE8E8',
  warning: '#92400E',
  warningSoft: '#FDF0D5',
  favorite: '#D97706',
  success: '#047857',
  successSoft: '#D9F5E9',
  backdrop: '#000000',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  success: { foreground: 'success', background: 'successSoft' },
};

interface AvatarColors {
  foreground: string;
  background: string;
}

export const avatarColorsByScheme: Record<ColorScheme, AvatarColors[]> = {
  dark: [
    { foreground: '#7DD3FC', background: '#28404E' },
    { foreground: '#C4B5FD', background: '#383A4E' },
    { foreground: '#FDBA74', background: '#433C32' },
    { foreground: '#6EE7B7', background: '#274540' },
    { foreground: '#F9A8D4', background: '#433846' },
    { foreground: '#FDE68A', background: '#434437' },
  ],
  light: [
    { foreground: '#075985', background: '#DBF3FE' },
    { foreground: '#5B21B6', background: '#EEEAFE' },
    { foreground: '#9A3412', background: '#FEECD8' },
    { foreground: '#065F46', background: '#D6F8EB' },
    { foreground: '#9D174D', background: '#FDE7F3' },
    { foreground: '#713F12', background: '#FEF6D3' },
  ],
};

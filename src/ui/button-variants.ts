import type { ColorName } from './tokens';

export type ButtonVariant = 'primary' | 'tonal' | 'muted' | 'danger' | 'text' | 'plain' | 'onIllustration';

export const BUTTON_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  text: { foreground: 'primary' },
  plain: { foreground: 'textSecondary' },
  onIllustration: { foreground: 'onIllustration' },
};

export const DISABLED_OPACITY = 0.45;

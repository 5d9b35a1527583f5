import { MD3LightTheme } from 'react-native-paper';

import { PALETTE, TONES } from './colors';

export const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: TONES.brand.accent,
    primaryContainer: TONES.brand.tint,
    error: TONES.danger.accent,
    background: PALETTE.page,
    surface: PALETTE.surface,
    surfaceVariant: PALETTE.track,
    onSurface: PALETTE.text,
    onSurfaceVariant: PALETTE.secondaryText,
    outline: PALETTE.inputBorder,
    outlineVariant: PALETTE.border,
    backdrop: PALETTE.backdrop,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level1: PALETTE.surface,
      level3: PALETTE.surface,
    },
  },
};

import { PALETTE, SHADOWS } from './colors';

export const SPACING = { edge: 16, gap: 12, card: 14, tight: 8 };
export const RADII = { card: 16, control: 12, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 64;

/** Scroll padding that lets the last row clear a floating button or the home indicator. */
export const SCROLL_CLEARANCE = 96;

export const CARD_STYLE = {
  backgroundColor: PALETTE.surface,
  borderColor: PALETTE.border,
  borderRadius: RADII.card,
  borderWidth: 1,
  boxShadow: SHADOWS.card,
};

export const INPUT_STYLE = {
  backgroundColor: PALETTE.surface,
  borderColor: PALETTE.inputBorder,
  borderRadius: RADII.control,
  borderWidth: 1,
  color: PALETTE.text,
  fontSize: 16,
  minHeight: 50,
  paddingHorizontal: SPACING.card,
  paddingVertical: SPACING.gap,
};

export const TEXT_STYLES = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, color: PALETTE.secondaryText },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 11, lineHeight: 15, color: PALETTE.secondaryText },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: PALETTE.secondaryText,
  },
};

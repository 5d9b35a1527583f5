export const PALETTE = {
  page: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  chipBorder: '#CBD5E1',
  inputBorder: '#8391A7',
  track: '#E8EDF4',
  text: '#0F172A',
  secondaryText: '#475569',
  subtleText: '#64748B',
  inverseText: '#FFFFFF',
  inverseLink: '#BFDBFE',
  missedBar: '#F59E0B',
  missedFill: '#FEF3C7',
  highlight: '#FEF08A',
  backdrop: 'rgba(15, 23, 42, 0.45)',
};

/** One hue per kind of record: `accent` fills, `tint` backs, `figure` is text on the tint. */
export const TONES = {
  brand: { accent: '#2563EB', tint: '#EFF6FF', figure: '#1E40AF', outline: '#BFDBFE' },
  meetings: { accent: '#7C3AED', tint: '#F5F3FF', figure: '#5B21B6', outline: '#DDD6FE' },
  services: { accent: '#0F766E', tint: '#F0FDFA', figure: '#115E59', outline: '#8FD9CF' },
  goals: { accent: '#15803D', tint: '#F0FDF4', figure: '#166534', outline: '#A7E3B9' },
  supports: { accent: '#0369A1', tint: '#F0F9FF', figure: '#075985', outline: '#BAE6FD' },
  followUps: { accent: '#B45309', tint: '#FFFBEB', figure: '#92400E', outline: '#F0CF94' },
  danger: { accent: '#B91C1C', tint: '#FEF2F2', figure: '#991B1B', outline: '#F5B5B5' },
  neutral: { accent: '#475569', tint: '#F1F5F9', figure: '#1E293B', outline: '#CBD5E1' },
};

export const SHADOWS = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 4px 12px rgba(37, 99, 235, 0.3)',
};

/** Grayscale, so that a printout or a photocopy loses nothing. */
export const PRINT_COLORS = {
  text: '#111111',
  secondaryText: '#444444',
  rule: '#BBBBBB',
  paper: '#FFFFFF',
};

import { StyleSheet } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getColors(variant, tone, isDisabled) {
  if (isDisabled) {
    const backgroundColor = variant === 'filled' ? PALETTE.track : undefined;
    return { labelColor: PALETTE.secondaryText, backgroundColor, borderColor: PALETTE.border };
  }
  if (variant === 'filled')
    return { labelColor: PALETTE.inverseText, backgroundColor: tone.accent };
  if (variant === 'outlined')
    return { labelColor: tone.figure, backgroundColor: PALETTE.surface, borderColor: tone.accent };
  return { labelColor: tone.accent };
}

/** `variant` is 'filled', 'outlined' or 'text'. */
export function AppButton({
  label,
  icon,
  variant = 'filled',
  tone = TONES.brand,
  isDisabled = false,
  style,
  ...props
}) {
  const { labelColor, ...colors } = getColors(variant, tone, isDisabled);
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, styles[variant], colors, style]}
      {...props}
    >
      {icon && <Icon color={labelColor} name={icon} />}
      <AppText
        color={labelColor}
        style={styles.label}
        variant={variant === 'filled' ? 'heading' : 'strong'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A text button whose label lines up with the surrounding text. */
export function LinkButton({ style, ...props }) {
  return <AppButton style={[styles.link, style]} variant="text" {...props} />;
}

export function IconButton({ icon, label, color = PALETTE.text, size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon color={color} name={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingVertical: SPACING.tight,
  },
  filled: { minHeight: 50, paddingHorizontal: SPACING.edge },
  outlined: { borderWidth: 1, paddingHorizontal: SPACING.card },
  text: { paddingHorizontal: SPACING.gap },
  label: { flexShrink: 1, textAlign: 'center' },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});

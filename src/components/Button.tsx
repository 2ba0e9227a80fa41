import {ActivityIndicator, StyleSheet} from 'react-native';
import {mapValues} from '../domain/collections';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useTheme} from '../theme/ThemeProvider';
import {type ColorName, radii, sizes, spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'surfaceRaised', foreground: 'text'},
  tinted: {background: 'primaryTint', foreground: 'primaryText'},
  warning: {background: 'warning', foreground: 'onWarning'},
  danger: {background: 'dangerTint', foreground: 'dangerText'},
  plain: {background: null, foreground: 'primaryText'},
} as const satisfies Record<
  string,
  {background: ColorName | null; foreground: ColorName}
>;

export type ButtonVariant = keyof typeof VARIANTS;

interface BaseButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  size?: 'regular' | 'large';
  busy?: boolean;
  /** Takes the remaining width in its row. */
  fill?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  disabled,
  busy,
  fill,
}: ButtonProps) {
  const {colors} = useTheme();
  const variantStyle = useVariantStyles()[variant];
  const {foreground} = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, styles[size], variantStyle, fill && styles.fill]}>
      {busy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  disabled,
}: BaseButtonProps & {icon: IconName}) {
  const variantStyle = useVariantStyles()[variant];
  const {foreground} = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.base, variantStyle]}>
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const useVariantStyles = createThemedStyles(colors =>
  mapValues(VARIANTS, ({background}) => ({
    backgroundColor: background ? colors[background] : undefined,
  })),
);

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    borderRadius: radii.control,
  },
  regular: {paddingHorizontal: spacing.lg},
  large: {
    minHeight: sizes.primaryButtonHeight,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
  },
  fill: {flex: 1, paddingHorizontal: spacing.xs},
  label: {flexShrink: 1, marginVertical: spacing.xs},
});

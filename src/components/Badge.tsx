import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing, type Tone, tones} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(({label, tone = 'neutral', icon}: BadgeProps) => {
  const {colors} = useTheme();
  const {text, tint} = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[tint]}]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="badge" color={text} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
});

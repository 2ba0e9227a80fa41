import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {joinDetails} from '../domain/text';
import {useIosAnnouncement} from '../hooks/useIosAnnouncement';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing, type Tone, tones} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ReactNode;
  isCompact?: boolean;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  isCompact,
}: NoticeProps) {
  const {colors} = useTheme();
  const {text, tint} = tones[tone];
  useIosAnnouncement(tone === 'danger' && joinDetails(title, message));
  return (
    <Row
      aria-live="polite"
      style={[
        styles.notice,
        isCompact && styles.compact,
        {backgroundColor: colors[tint]},
      ]}>
      <Icon name={icon} size={24} color={text} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong" color={text}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  compact: {paddingVertical: spacing.xs},
});

import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../theme/ThemeProvider';
import {sizes, spacing, type Tone, tones} from '../../theme/tokens';

interface AlarmStripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  /** Follows `detail`, and is never truncated. */
  suffix?: string;
  onPress?(): void;
  action?: {label: string; onPress(): void};
}

/** A banner of exactly two lines, so that a change of content never moves the screen below it. */
export function AlarmStrip({
  tone,
  icon,
  title,
  detail,
  suffix,
  onPress,
  action,
}: AlarmStripProps) {
  const {colors} = useTheme();
  const {text, tint} = tones[tone];
  const label = [title, detail, suffix].filter(Boolean).join(', ');
  const content = (
    <>
      <Icon name={icon} size={24} color={text} />
      <Column fill aria-live="polite">
        <Text variant="bodyStrong" color={text} numberOfLines={1}>
          {title}
        </Text>
        <Row gap="xs">
          <Text
            variant="caption"
            color={text}
            numberOfLines={1}
            style={styles.detail}>
            {detail}
          </Text>
          {suffix ? (
            <Text variant="caption" color={text} style={styles.suffix}>
              · {suffix}
            </Text>
          ) : null}
        </Row>
      </Column>
    </>
  );
  return (
    <Row
      gap="none"
      align="stretch"
      style={[
        styles.strip,
        {backgroundColor: colors[tint], borderColor: colors.background},
      ]}>
      {onPress ? (
        <Touchable
          label={label}
          onPress={() => onPress()}
          style={[styles.cell, styles.message]}>
          {content}
          <Icon name="chevron-forward" color={text} />
        </Touchable>
      ) : (
        <Row
          accessible
          aria-label={label}
          style={[styles.cell, styles.message]}>
          {content}
        </Row>
      )}
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={[
            styles.cell,
            styles.action,
            {borderColor: colors.background},
          ]}>
          <Text variant="bodyStrong" color={text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: {flex: 1},
  detail: {flexShrink: 1},
  suffix: {flexShrink: 0},
  action: {borderLeftWidth: 2},
});

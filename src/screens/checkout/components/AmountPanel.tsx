import {StyleSheet} from 'react-native';
import {Card, useCardStyles} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';
import {useTheme} from '../../../theme/ThemeProvider';
import {spacing, type Tone, tones} from '../../../theme/tokens';
import {useIsShort} from '../useIsShort';

interface AmountPanelProps {
  label: string;
  cents: number;
  /** "input" marks the amount that the keypad edits. */
  tone: Tone | 'input';
}

export function AmountPanel({label, cents, tone}: AmountPanelProps) {
  const {colors} = useTheme();
  const cardStyles = useCardStyles();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const amount = formatMoney(cents, useCurrency());
  const palette = tone === 'input' ? null : tones[tone];
  const frameStyle = palette
    ? {backgroundColor: colors[palette.tint], borderColor: colors[palette.tint]}
    : cardStyles.selected;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      gap="none"
      padding={isWide ? 'xl' : 'lg'}
      justify="center"
      style={[
        styles.panel,
        isShort && {paddingVertical: spacing.sm},
        frameStyle,
      ]}>
      <Text
        variant={isWide ? 'label' : 'badge'}
        color={palette?.text ?? 'textMuted'}>
        {label}
      </Text>
      <Text
        variant={isWide ? 'display' : 'statValue'}
        color={palette?.text}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amount}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1},
});

import {useCardStyles} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {SectionLabel, Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMoney} from '../../../domain/money';
import {
  calculateTipCents,
  NO_TIP,
  PERCENT_TIPS,
} from '../../../domain/orders/tips';
import {joinDetails} from '../../../domain/text';
import {useCurrency} from '../../../hooks/useCurrency';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, sizes, spacing} from '../../../theme/tokens';
import type {TipState} from '../useTip';

interface TipChipProps {
  label: string;
  cents?: number;
  isSelected: boolean;
  onPress(): void;
}

function TipChip({label, cents, isSelected, onPress}: TipChipProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const currency = useCurrency();
  const amount = cents === undefined ? null : formatMoney(cents, currency);
  return (
    <Touchable
      role="radio"
      label={joinDetails(label, amount)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.chip,
        isSelected && [cardStyles.selected, styles.selectedChip],
      ]}>
      <Text
        variant="bodyStrong"
        color={isSelected ? 'primaryText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </Text>
      {amount && (
        <Text
          variant="caption"
          color={isSelected ? 'primaryText' : 'textMuted'}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit>
          {amount}
        </Text>
      )}
    </Touchable>
  );
}

export function TipChips({tip, baseCents, setTip, editTip}: TipState) {
  const customCents = tip.kind === 'amount' ? tip.cents : undefined;
  return (
    <Column gap="sm">
      <SectionLabel>Tip</SectionLabel>
      <Row role="radiogroup" aria-label="Tip" gap="sm" align="stretch">
        <TipChip
          label="None"
          isSelected={customCents === 0}
          onPress={() => setTip(NO_TIP)}
        />
        {PERCENT_TIPS.map(percentTip => (
          <TipChip
            key={percentTip.percent}
            label={`${percentTip.percent}%`}
            cents={calculateTipCents(percentTip, baseCents)}
            isSelected={tip === percentTip}
            onPress={() => setTip(percentTip)}
          />
        ))}
        <TipChip
          label="Other"
          cents={customCents || undefined}
          isSelected={Boolean(customCents)}
          onPress={editTip}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.primaryButtonHeight,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  selectedChip: {backgroundColor: colors.primaryTint},
}));

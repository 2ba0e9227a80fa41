import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useCardStyles} from '../../../components/Card';
import {IntegerKeypad} from '../../../components/Keypad';
import {Grid} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {ValueRow} from '../../../components/ValueRow';
import {formatCompactMoney, formatMoney} from '../../../domain/money';
import {
  DENOMINATION_CENTS,
  MAX_PIECE_COUNT,
  type PieceCounts,
  sumPieceCounts,
} from '../../../domain/shifts/cashCount';
import {MAX_CASH_CENTS} from '../../../domain/shifts/drawerRecords';
import {useCurrency} from '../../../hooks/useCurrency';
import {radii, sizes} from '../../../theme/tokens';

interface DenominationEntryProps {
  pieceCounts: PieceCounts;
  onChange(pieceCounts: PieceCounts): void;
}

/** The keypad edits the piece count of the selected bill or coin. */
export function DenominationEntry({
  pieceCounts,
  onChange,
}: DenominationEntryProps) {
  const cardStyles = useCardStyles();
  const currency = useCurrency();
  const denominations = DENOMINATION_CENTS[currency];
  const [selectedCents, setSelectedCents] = useState(denominations[0]);
  const selectedCount = pieceCounts[selectedCents] ?? 0;

  function changeCount(count: number): void {
    const nextCounts = {...pieceCounts, [selectedCents]: count};
    if (sumPieceCounts(nextCounts) <= MAX_CASH_CENTS) {
      onChange(nextCounts);
    }
  }

  return (
    <>
      <Grid columnCount={5} gap="xs">
        {denominations.map(cents => {
          const label = formatCompactMoney(cents, currency);
          const count = pieceCounts[cents] ?? 0;
          const isSelected = cents === selectedCents;
          return (
            <Touchable
              key={cents}
              role="radio"
              label={label}
              accessibilityHint={`${count} counted`}
              aria-checked={isSelected}
              onPress={() => setSelectedCents(cents)}
              style={[
                cardStyles.card,
                styles.tile,
                isSelected && cardStyles.selected,
              ]}>
              <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
              <Text
                variant="badge"
                color={count > 0 ? 'primaryText' : 'textMuted'}
                tabular>
                {count > 0 ? `× ${count}` : '–'}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
      <ValueRow
        label={`How many of ${formatCompactMoney(selectedCents, currency)}?`}
        value={`${selectedCount} = ${formatMoney(selectedCount * selectedCents, currency)}`}
      />
      <IntegerKeypad
        value={selectedCount}
        max={MAX_PIECE_COUNT}
        onChange={changeCount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    borderRadius: radii.control,
  },
});

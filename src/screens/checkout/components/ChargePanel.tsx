import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column, ScrollColumn} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {
  calculateChargeCents,
  type Charge,
} from '../../../domain/orders/payments';
import {useCurrency} from '../../../hooks/useCurrency';
import {describeCharge} from '../describeCharge';
import type {TipState} from '../useTip';
import {TipChips} from './TipChips';

interface ChargePanelProps {
  icon: IconName;
  instruction: string;
  charge: Charge;
  tipState: TipState;
}

/** The amount of a cashless payment, with its tip. `children` is the action that takes it. */
export function ChargePanel({
  icon,
  instruction,
  charge,
  tipState,
  children,
}: PropsWithChildren<ChargePanelProps>) {
  const currency = useCurrency();
  const amount = formatMoney(calculateChargeCents(charge), currency);
  return (
    <Column fill gap="lg">
      <ScrollColumn gap="md">
        <Column gap="sm" align="center" justify="center" style={styles.amount}>
          <IconTile icon={icon} tone="primary" size={56} />
          <Text
            variant="display"
            aria-label={`To charge ${amount}`}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit>
            {amount}
          </Text>
          {charge.tipCents > 0 && (
            <Text variant="bodyStrong" tabular>
              {describeCharge(charge, currency)}
            </Text>
          )}
          <Text color="textMuted" align="center">
            {instruction}
          </Text>
        </Column>
        <TipChips {...tipState} />
      </ScrollColumn>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({amount: {flexGrow: 1}});

import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IntegerKeypad} from '../../../components/Keypad';
import {Column, Grid, Row, ScrollColumn} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {formatCompactMoney} from '../../../domain/money';
import {MAX_ORDER_TOTAL_CENTS} from '../../../domain/orders/cart';
import {suggestCashAmounts} from '../../../domain/orders/cashSuggestions';
import {
  calculateChargeCents,
  type Charge,
} from '../../../domain/orders/payments';
import {MAX_TIP_CENTS} from '../../../domain/orders/tips';
import type {CheckoutTarget} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';
import {useIsShort} from '../useIsShort';
import {useTakePayment} from '../useTakePayment';
import {useTenderGap} from '../useTenderGap';
import {AmountPanel} from './AmountPanel';

interface CashTenderProps {
  target: CheckoutTarget;
  charge: Charge;
}

export function CashTender({target, charge}: CashTenderProps) {
  const isWide = useIsWide();
  const buttonSize = useIsShort() ? 'regular' : 'large';
  const gap = useTenderGap();
  const currency = useCurrency();
  const [tenderedCents, setTenderedCents] = useState(0);
  const takePayment = useTakePayment(target);
  const dueCents = calculateChargeCents(charge);
  const surplusCents = tenderedCents - charge.amountCents;
  const canKeepChange =
    tenderedCents > dueCents && surplusCents <= MAX_TIP_CENTS;

  function takeCash(cashCents: number, tipCents = charge.tipCents): void {
    takePayment({
      ...charge,
      method: 'cash',
      tipCents,
      tenderedCents: cashCents,
    });
  }

  const keypad = (
    <IntegerKeypad
      value={tenderedCents}
      max={MAX_ORDER_TOTAL_CENTS}
      onChange={setTenderedCents}
    />
  );
  const amounts = (
    <Grid columnCount={isWide ? 1 : 2} grow={isWide}>
      <AmountPanel label="Cash received" cents={tenderedCents} tone="input" />
      {tenderedCents >= dueCents ? (
        <AmountPanel
          label="Change due"
          cents={tenderedCents - dueCents}
          tone="success"
        />
      ) : (
        <AmountPanel
          label="Still due"
          cents={dueCents - tenderedCents}
          tone="neutral"
        />
      )}
    </Grid>
  );

  return (
    <Column fill gap={gap}>
      <ScrollColumn gap={gap}>
        {isWide && <SectionLabel>One-tap cash</SectionLabel>}
        <Row gap={isWide ? 'md' : 'sm'}>
          <Button
            fill
            size={buttonSize}
            variant="tinted"
            label="Exact"
            onPress={() => takeCash(dueCents)}
          />
          {suggestCashAmounts(dueCents, currency).map(amountCents => (
            <Button
              key={amountCents}
              fill
              size={buttonSize}
              variant="tinted"
              label={formatCompactMoney(amountCents, currency)}
              onPress={() => takeCash(amountCents)}
            />
          ))}
        </Row>
        {isWide ? (
          <Row gap="lg" align="stretch" style={styles.entry}>
            <Column fill>{keypad}</Column>
            <Column fill>{amounts}</Column>
          </Row>
        ) : (
          <>
            {amounts}
            {keypad}
          </>
        )}
      </ScrollColumn>
      <Row gap={isWide ? 'lg' : 'sm'} align="stretch">
        {canKeepChange && (
          <Button
            fill
            size={buttonSize}
            variant="secondary"
            label="Keep the change"
            onPress={() => takeCash(tenderedCents, surplusCents)}
          />
        )}
        <Button
          fill
          size={buttonSize}
          label={canKeepChange && !isWide ? 'Confirm' : 'Confirm cash payment'}
          accessibilityLabel="Confirm cash payment"
          disabled={tenderedCents < dueCents}
          onPress={() => takeCash(tenderedCents)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({entry: {flexGrow: 1}});

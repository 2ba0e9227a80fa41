import {useState} from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Button} from '../../../components/Button';
import {IntegerKeypad} from '../../../components/Keypad';
import {Column, Grid, Row, ScrollColumn} from '../../../components/layout';
import {MAX_ORDER_TOTAL_CENTS} from '../../../domain/orders/cart';
import {
  calculateChargeCents,
  type Charge,
} from '../../../domain/orders/payments';
import {MAX_TIP_CENTS} from '../../../domain/orders/tips';
import type {CheckoutTarget} from '../../../features/checkout/selectors';
import {useIsWide} from '../../../hooks/useIsWide';
import {useIsShort} from '../useIsShort';
import {useTakePayment} from '../useTakePayment';
import {useTenderGap} from '../useTenderGap';
import {AmountPanel} from './AmountPanel';
import {OneTapCash} from './OneTapCash';

interface CashTenderProps {
  target: CheckoutTarget;
  charge: Charge;
}

export function CashTender({target, charge}: CashTenderProps) {
  const isWide = useIsWide();
  const buttonSize = useIsShort() ? 'regular' : 'large';
  const gap = useTenderGap();
  const [tenderedCents, setTenderedCents] = useState(0);
  const takePayment = useTakePayment(target);
  const dueCents = calculateChargeCents(charge);
  const surplusCents = tenderedCents - charge.amountCents;
  const canKeepChange =
    tenderedCents > dueCents && surplusCents <= MAX_TIP_CENTS;

  const takeCash = useLatestCallback(
    (cashCents: number, tipCents: number = charge.tipCents) => {
      takePayment({
        ...charge,
        method: 'cash',
        tipCents,
        tenderedCents: cashCents,
      });
    },
  );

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
        <OneTapCash
          dueCents={dueCents}
          buttonSize={buttonSize}
          onTender={takeCash}
        />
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

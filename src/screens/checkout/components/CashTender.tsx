import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IntegerKeypad} from '../../../components/Keypad';
import {Column, Grid, Row, ScrollColumn} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {suggestCashAmounts} from '../../../domain/cash';
import {formatCompactMoney} from '../../../domain/money';
import {MAX_ORDER_TOTAL_CENTS} from '../../../domain/orders/cart';
import {sellCartForCash} from '../../../features/checkout/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';
import {AmountPanel} from './AmountPanel';

export function CashTender({dueCents}: {dueCents: number}) {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const currency = useCurrency();
  const [tenderedCents, setTenderedCents] = useState(0);
  const {runAction} = useAsyncAction('This sale was not saved');

  function takeCash(amountCents: number): void {
    runAction(() => dispatch(sellCartForCash(amountCents)));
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
    <Column fill gap={isWide ? 'lg' : 'md'}>
      <ScrollColumn gap={isWide ? 'lg' : 'md'}>
        {isWide && <SectionLabel>One-tap cash</SectionLabel>}
        <Row gap={isWide ? 'md' : 'sm'}>
          <Button
            fill
            size="large"
            variant="tinted"
            label="Exact"
            onPress={() => takeCash(dueCents)}
          />
          {suggestCashAmounts(dueCents, currency).map(amountCents => (
            <Button
              key={amountCents}
              fill
              size="large"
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
      <Button
        size="large"
        label="Confirm cash payment"
        disabled={tenderedCents < dueCents}
        onPress={() => takeCash(tenderedCents)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({entry: {flexGrow: 1}});

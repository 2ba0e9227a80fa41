import {memo} from 'react';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {formatCompactMoney} from '../../../domain/money';
import {suggestCashAmounts} from '../../../domain/orders/cashSuggestions';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';

interface OneTapCashProps {
  dueCents: number;
  buttonSize: 'regular' | 'large';
  onTender(tenderedCents: number): void;
}

/** The exact amount, and the round amounts that a customer is likely to hand over. */
export const OneTapCash = memo(
  ({dueCents, buttonSize, onTender}: OneTapCashProps) => {
    const isWide = useIsWide();
    const currency = useCurrency();
    return (
      <>
        {isWide && <SectionLabel>One-tap cash</SectionLabel>}
        <Row gap={isWide ? 'md' : 'sm'}>
          {[dueCents, ...suggestCashAmounts(dueCents, currency)].map(
            amountCents => (
              <Button
                key={amountCents}
                fill
                size={buttonSize}
                variant="tinted"
                label={
                  amountCents === dueCents
                    ? 'Exact'
                    : formatCompactMoney(amountCents, currency)
                }
                onPress={() => onTender(amountCents)}
              />
            ),
          )}
        </Row>
      </>
    );
  },
);

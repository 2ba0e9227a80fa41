import {formatMoney} from '../../domain/money';
import {
  createPresetDiscount,
  describeDiscount,
  formatDiscountValue,
} from '../../domain/orders/discounts';
import {calculateDiscountCents} from '../../domain/orders/totals';
import {joinDetails} from '../../domain/text';
import type {Discount} from '../../domain/types';
import {selectDiscountPresets} from '../../features/menu/selectors';
import {selectIsManagerUnlocked} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useCurrency} from '../../hooks/useCurrency';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {ListGroup, ListRow} from '../ListRow';
import {Notice} from '../Notice';
import {useDialog} from '../overlays/dialogs';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../Text';
import {CustomDiscountSheet} from './CustomDiscountSheet';

interface DiscountSheetProps {
  /** The line's name, or "Whole order". */
  targetName: string;
  /** The amount that the discount applies to. */
  baseCents: number;
  discount: Discount | null;
  onChange(discount: Discount | null): void;
  onClose(): void;
}

export function DiscountSheet({
  targetName,
  baseCents,
  discount,
  onChange,
  onClose,
}: DiscountSheetProps) {
  const currency = useCurrency();
  const showDialog = useDialog();
  const presets = useAppSelector(selectDiscountPresets);
  const isManager = useAppSelector(selectIsManagerUnlocked);

  function submitDiscount(nextDiscount: Discount | null): void {
    onChange(nextDiscount);
    onClose();
  }

  async function enterCustomDiscount(): Promise<void> {
    const customDiscount = await showDialog<Discount>(close => (
      <CustomDiscountSheet
        targetName={targetName}
        baseCents={baseCents}
        onClose={close}
      />
    ));
    if (customDiscount) {
      submitDiscount(customDiscount);
    }
  }

  return (
    <Sheet
      title="Discount"
      subtitle={joinDetails(targetName, formatMoney(baseCents, currency))}
      width="narrow"
      onClose={onClose}>
      {discount && (
        <Notice
          tone="success"
          title={describeDiscount(discount, currency)}
          action={
            <Button
              variant="secondary"
              label="Remove"
              accessibilityLabel="Remove discount"
              onPress={() => submitDiscount(null)}
            />
          }
        />
      )}
      <ListGroup>
        {presets.map(preset => (
          <ListRow
            key={preset.id}
            role="radio"
            aria-checked={preset.id === discount?.presetId}
            title={preset.name}
            detail={`${formatDiscountValue(preset, currency)} off`}
            leading={<Icon name="pricetag-outline" color="textMuted" />}
            trailing={
              <Text variant="bodyStrong" tabular>
                {formatMoney(
                  -calculateDiscountCents(preset, baseCents),
                  currency,
                )}
              </Text>
            }
            onPress={() => submitDiscount(createPresetDiscount(preset))}
          />
        ))}
        <ListRow
          title="Custom discount"
          detail={isManager ? 'Any percent or amount' : 'Needs a manager'}
          leading={<Icon name="keypad-outline" color="textMuted" />}
          onPress={enterCustomDiscount}
        />
      </ListGroup>
    </Sheet>
  );
}

import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {formatDiscountValue} from '../../../domain/orders/discounts';
import {selectDiscountPresets} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import type {AdminPageProps} from '../AdminPageProps';
import {RecordList} from '../menu/components/RecordList';
import {DiscountPresetSheet} from './DiscountPresetSheet';

export function DiscountsPage({onBack}: AdminPageProps) {
  const currency = useCurrency();
  const presets = useAppSelector(selectDiscountPresets);
  return (
    <Screen
      title="Discounts"
      subtitle="Cashiers apply these without a manager"
      onBack={onBack}>
      <RecordList
        type="discountPreset"
        records={presets}
        listName="discounts"
        addLabel="Add discount"
        emptyState={{
          picture: <IconTile icon="pricetag-outline" size={72} />,
          title: 'No discounts yet',
          message:
            'Add the ones you give often, such as a staff meal or day-old bagels.',
        }}
        getRowProps={preset => ({
          leading: <IconTile icon="pricetag" tone="success" size={40} />,
          detail: `${formatDiscountValue(preset, currency)} off`,
        })}
        renderEditor={(preset, close) => (
          <DiscountPresetSheet preset={preset} onClose={close} />
        )}
      />
    </Screen>
  );
}

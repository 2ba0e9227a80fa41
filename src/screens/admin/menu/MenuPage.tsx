import {useState} from 'react';
import {listChoices} from '../../../components/choices';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatCount} from '../../../domain/text';
import {selectMenuItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {CategoriesTab} from './categories/CategoriesTab';
import {NegativePriceNotice} from './components/NegativePriceNotice';
import {GroupsTab} from './groups/GroupsTab';
import {ItemsTab} from './items/ItemsTab';
import {TransferButton} from './transfer/TransferButton';

const TAB_LABELS = {
  items: 'Items',
  categories: 'Categories',
  groups: 'Modifiers',
};

export function MenuPage({onBack}: AdminPageProps) {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('items');
  const itemCount = useAppSelector(state => selectMenuItems(state).length);
  return (
    <Screen
      title="Menu editor"
      subtitle={formatCount(itemCount, 'item')}
      actions={<TransferButton />}
      onBack={onBack}>
      <NegativePriceNotice />
      <SegmentedControl
        label="Part of the menu"
        choices={listChoices(TAB_LABELS)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'items' && <ItemsTab />}
      {tab === 'categories' && <CategoriesTab />}
      {tab === 'groups' && <GroupsTab />}
    </Screen>
  );
}

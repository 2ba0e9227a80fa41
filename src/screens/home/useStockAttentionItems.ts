import {canOpenSection} from '../../domain/permissions';
import {describeLowStock} from '../../domain/production/bakePlan';
import {joinDetails} from '../../domain/text';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBakePlan} from '../../hooks/useBakePlan';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

/** Above this count, as before the first bake of the day, the products share one row. */
const MAX_LOW_STOCK_ITEMS = 3;
const STOCK_SECTIONS = ['Bake', 'Register'] as const;

export function useStockAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  const lowRows = useBakePlan().filter(row => row.isLow);
  const section = STOCK_SECTIONS.find(name => canOpenSection(role, name));
  if (!section) {
    return [];
  }
  const sharedFields = {
    icon: 'trending-down',
    tone: 'warning',
    onPress: () => navigation.navigate(section),
  } as const;
  if (lowRows.length > MAX_LOW_STOCK_ITEMS) {
    return [
      {
        ...sharedFields,
        key: 'lowStock',
        title: `${lowRows.length} products are low`,
        detail: `${lowRows[0].item.name} and ${lowRows.length - 1} more`,
      },
    ];
  }
  return lowRows.map(row => ({
    ...sharedFields,
    key: row.item.id,
    title: describeLowStock(row),
    detail: joinDetails(
      `${row.onHand || 'None'} left`,
      row.plannedQty > 0 && `${row.plannedQty} planned`,
      section === 'Bake' && row.toBakeQty > 0 && `${row.toBakeQty} to bake`,
    ),
  }));
}

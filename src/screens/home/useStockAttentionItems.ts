import {describeRunOut} from '../../domain/forecast/runOut';
import {canOpenSection} from '../../domain/permissions';
import {formatStartAction} from '../../domain/production/bake';
import {describeLowStock} from '../../domain/production/bakePlan';
import {joinDetails} from '../../domain/text';
import {selectStore} from '../../features/session/selectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useStockAlerts} from '../../hooks/useStockAlerts';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

/** Above this count, as before the first bake of the day, the products share one row. */
const MAX_LOW_STOCK_ITEMS = 3;
const STOCK_SECTIONS = ['Bake', 'Register'] as const;

export function useStockAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  const {timeZone} = useAppSelector(selectStore);
  const {runOuts, lowRows} = useStockAlerts();
  const alertRows = [...runOuts.map(runOut => runOut.row), ...lowRows];
  const section = STOCK_SECTIONS.find(name => canOpenSection(role, name));
  if (!section) {
    return [];
  }
  const sharedFields = {
    icon: 'trending-down',
    tone: 'warning',
    onPress: () => navigation.navigate(section),
  } as const;
  if (alertRows.length > MAX_LOW_STOCK_ITEMS) {
    return [
      {
        ...sharedFields,
        key: 'lowStock',
        title: `${alertRows.length} products are low`,
        detail: `${alertRows[0].item.name} and ${alertRows.length - 1} more`,
      },
    ];
  }
  const runOutItems = runOuts.map(runOut => ({
    ...sharedFields,
    key: runOut.row.item.id,
    title: describeRunOut(runOut, timeZone),
    detail: joinDetails(
      `${runOut.row.onHand || 'None'} left`,
      section === 'Bake' &&
        `${formatStartAction(runOut.row.item, runOut.qty)} now`,
    ),
  }));
  const lowStockItems = lowRows.map(row => ({
    ...sharedFields,
    key: row.item.id,
    title: describeLowStock(row),
    detail: joinDetails(
      `${row.onHand || 'None'} left`,
      row.plannedQty > 0 && `${row.plannedQty} planned`,
      section === 'Bake' && row.toBakeQty > 0 && `${row.toBakeQty} to bake`,
    ),
  }));
  return [...runOutItems, ...lowStockItems];
}

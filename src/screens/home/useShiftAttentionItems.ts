import {canOpenSection} from '../../domain/permissions';
import {formatCount} from '../../domain/text';
import {selectDevice} from '../../features/session/selectors';
import {selectDrawerSessions} from '../../features/shifts/drawerSelectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useOpenTimeEntries} from '../../hooks/useOpenTimeEntries';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

export function useShiftAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const today = useBusinessDate();
  const {role} = useAppSelector(selectCurrentStaff);
  const device = useAppSelector(selectDevice);
  const missedCount = useOpenTimeEntries().missed.length;
  const uncountedSessions = useAppSelector(selectDrawerSessions).filter(
    ({state, businessDate, deviceId}) =>
      state === 'open' &&
      businessDate < today &&
      (role === 'manager' || deviceId === device.id),
  );
  const items: AttentionItem[] = [];
  if (role === 'manager' && missedCount > 0) {
    items.push({
      key: 'missedClockOuts',
      icon: 'time-outline',
      tone: 'warning',
      title: formatCount(missedCount, 'missed clock-out'),
      detail: 'Those hours don’t count yet',
      onPress: () => navigation.navigate('Admin', {page: 'timeClock'}),
    });
  }
  if (canOpenSection(role, 'Register') && uncountedSessions.length > 0) {
    items.push({
      key: 'uncountedDrawers',
      icon: 'cash-outline',
      tone: 'warning',
      title: `${formatCount(uncountedSessions.length, 'drawer')} not counted`,
      detail: 'Open since before today',
      onPress: () => navigation.navigate('Drawer'),
    });
  }
  return items;
}

import {canOpenSection} from '../../domain/permissions';
import {formatDoughName} from '../../domain/production/dough';
import {formatOverdueTime} from '../../domain/production/doughLabels';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useOverdueDough} from '../../hooks/useOverdueDough';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

export function useDoughAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  const overdueDough = useOverdueDough();
  const batches = canOpenSection(role, 'Dough') ? overdueDough : [];
  // Joined into one primitive, so that a tick re-renders only if a duration changed.
  const overdueTimes = useClockValue(now =>
    batches.map(dough => formatOverdueTime(dough, now)).join('\n'),
  ).split('\n');
  return batches.map((dough, index) => ({
    key: dough.id,
    icon: 'snow',
    tone: 'danger',
    title: formatDoughName(dough),
    detail: `${overdueTimes[index]} past its window`,
    onPress: () => navigation.navigate('Dough'),
  }));
}

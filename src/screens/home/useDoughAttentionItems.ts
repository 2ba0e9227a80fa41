import {formatDoughName, getRetardWindow} from '../../domain/production/dough';
import {selectUnfinishedDough} from '../../features/production/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppNavigation} from '../../navigation/routes';
import type {AttentionItem} from './AttentionItem';

export function useDoughAttentionItems(): AttentionItem[] {
  const navigation = useAppNavigation();
  const now = useRuntime().clock.getNow();
  return useAppSelector(selectUnfinishedDough)
    .filter(dough => now > (getRetardWindow(dough)?.overdueAt ?? now))
    .map(dough => ({
      key: dough.id,
      icon: 'snow',
      tone: 'danger',
      title: formatDoughName(dough),
      detail: 'Past its window',
      onPress: () => navigation.navigate('Dough'),
    }));
}

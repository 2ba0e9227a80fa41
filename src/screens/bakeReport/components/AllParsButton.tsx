import {Button} from '../../../components/Button';
import {showToast} from '../../../components/overlays/toasts';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {
  hasWeekdayPars,
  suggestWeekdayPars,
} from '../../../domain/forecast/forecast';
import {selectForecastsByItemId} from '../../../features/forecast/selectors';
import {saveWeekdayPars} from '../../../features/forecast/thunks';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useBusinessDate} from '../../../hooks/useBusinessDate';

/** Shown while the pars of several products differ from their suggestions. */
export function AllParsButton() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction('Pars not saved');
  const today = useBusinessDate();
  const forecastsByItemId = useAppSelector(selectForecastsByItemId);
  const parsByItemId = new Map(
    useAppSelector(selectBakedItems).flatMap(item => {
      const pars = suggestWeekdayPars(forecastsByItemId.get(item.id), today);
      return pars && !hasWeekdayPars(item, pars) ? [[item.id, pars]] : [];
    }),
  );

  async function savePars(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Change the pars of ${parsByItemId.size} products?`,
      message:
        'The suggestions replace their pars for each day of the week, starting with today’s bake plan.',
      confirmLabel: 'Change pars',
    });
    if (isConfirmed) {
      await dispatch(saveWeekdayPars(parsByItemId));
      showToast({
        tone: 'success',
        title: `${parsByItemId.size} products have new pars`,
      });
    }
  }

  return (
    parsByItemId.size > 1 && (
      <Button
        label="Use all suggested pars"
        onPress={() => runAction(savePars)}
      />
    )
  );
}

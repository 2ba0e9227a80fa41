import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {formatMoney} from '../../../domain/money';
import {selectOwnSession} from '../../../features/shifts/drawerSelectors';
import {openDrawer} from '../../../features/shifts/drawerThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {useOpenForCounting} from '../useOpenForCounting';
import {CashEntry} from './CashEntry';

export function FloatSheet({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const previousSession = useAppSelector(selectOwnSession);
  const [floatCents, setFloatCents] = useState(0);
  const {isRunning, runAction} = useAsyncAction('The drawer was not opened');

  useOpenForCounting('Opened to count the float');
  return (
    <EditSheet
      title="Open drawer"
      subtitle="Count the cash that is in it now"
      width="narrow"
      isDirty={floatCents > 0}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={`Open with ${formatMoney(floatCents, currency)}`}
          busy={isRunning}
          onPress={() =>
            runAction(() => dispatch(openDrawer(floatCents)).then(onClose))
          }
        />
      }>
      {previousSession && (
        <Button
          variant="tinted"
          label={`Same as last time: ${formatMoney(previousSession.floatCents, currency)}`}
          onPress={() => setFloatCents(previousSession.floatCents)}
        />
      )}
      <CashEntry
        label="Opening float"
        cents={floatCents}
        onChange={setFloatCents}
      />
    </EditSheet>
  );
}

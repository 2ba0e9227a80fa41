import {useState} from 'react';
import {Button} from '../../../components/Button';
import {listChoices} from '../../../components/choices';
import {Column} from '../../../components/layout';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatMoney} from '../../../domain/money';
import {
  type PieceCounts,
  sumPieceCounts,
} from '../../../domain/shifts/cashCount';
import {joinDetails} from '../../../domain/text';
import {selectDevice} from '../../../features/session/selectors';
import type {Drawer} from '../../../features/shifts/drawerSelectors';
import {closeDrawer} from '../../../features/shifts/drawerThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useOpenForCounting} from '../useOpenForCounting';
import {CashEntry} from './CashEntry';
import {DenominationEntry} from './DenominationEntry';
import {DrawerResult} from './DrawerResult';

type CountMode = 'denominations' | 'total';

const MODE_CHOICES = listChoices<CountMode>({
  denominations: 'Bills and coins',
  total: 'Total only',
});

interface DrawerCountSheetProps {
  drawer: Drawer;
  onClose(): void;
}

/** Takes the blind count of an open drawer, and shows the result of a closed one. */
export function DrawerCountSheet({drawer, onClose}: DrawerCountSheetProps) {
  const {session, deviceName, varianceCents} = drawer;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const formatTimestamp = useFormatTimestamp();
  const {isRunning, runAction} = useAsyncAction('The count was not saved');
  const [mode, setMode] = useState<CountMode>('denominations');
  const [pieceCounts, setPieceCounts] = useState<PieceCounts>({});
  const [totalCents, setTotalCents] = useState(0);
  const pieceCents = sumPieceCounts(pieceCounts);
  const countedCents = mode === 'total' ? totalCents : pieceCents;
  const countedAmount = formatMoney(countedCents, useCurrency());
  const isOpen = varianceCents === null;
  const isOwnDrawer = useAppSelector(selectDevice).id === session.deviceId;

  useOpenForCounting('Opened to count', isOpen && isOwnDrawer);

  async function saveCount(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Close the drawer with ${countedAmount}?`,
      message: `The count for ${deviceName} can’t be changed once it is saved.`,
      confirmLabel: 'Close drawer',
      cancelLabel: 'Keep counting',
    });
    if (isConfirmed) {
      await dispatch(closeDrawer(session.id, countedCents));
    }
  }

  return (
    <EditSheet
      title={isOpen ? 'Count the drawer' : 'Drawer closed'}
      subtitle={joinDetails(
        deviceName,
        session.closedAt
          ? `${formatTimestamp(session.openedAt)} – ${formatTimestamp(session.closedAt)}`
          : 'include the float',
      )}
      width="narrow"
      isDirty={isOpen && totalCents + pieceCents > 0}
      onClose={onClose}
      footer={
        isOpen ? (
          <Button
            size="large"
            label={`Save count of ${countedAmount}`}
            busy={isRunning}
            onPress={() => runAction(saveCount)}
          />
        ) : (
          <Button size="large" label="Done" onPress={onClose} />
        )
      }>
      {isOpen ? (
        <Column gap="md">
          <SegmentedControl
            label="How to count"
            choices={MODE_CHOICES}
            value={mode}
            onChange={setMode}
          />
          {mode === 'total' ? (
            <CashEntry
              label="Cash counted"
              cents={totalCents}
              onChange={setTotalCents}
            />
          ) : (
            <DenominationEntry
              pieceCounts={pieceCounts}
              onChange={setPieceCounts}
            />
          )}
        </Column>
      ) : (
        <DrawerResult drawer={drawer} varianceCents={varianceCents} />
      )}
    </EditSheet>
  );
}

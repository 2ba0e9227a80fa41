import {useState} from 'react';
import {formatCount} from '../../../domain/text';
import {selectClosingDrawers} from '../../../features/shifts/drawerSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {DrawerCountSheet} from '../../drawer/components/DrawerCountSheet';
import {DrawerList} from '../../drawer/components/DrawerList';
import type {StepProps} from '../useClosingSteps';
import {FinishedStep} from './FinishedStep';
import {StepHeader} from './StepHeader';

export function DrawerStep({businessDate}: StepProps) {
  const drawers = useAppSelector(state =>
    selectClosingDrawers(state, businessDate),
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDrawer = drawers.find(({session}) => session.id === selectedId);
  const openCount = drawers.filter(
    ({session}) => session.state === 'open',
  ).length;
  if (drawers.length === 0) {
    return (
      <FinishedStep
        title="No drawer to count"
        message="Open the cash drawer from Home in the morning, and you’ll see here whether it is over or short."
      />
    );
  }
  return (
    <>
      {openCount > 0 ? (
        <StepHeader
          title={`${formatCount(openCount, 'drawer')} to count`}
          message="Tap a drawer and count its cash. You’ll see what was expected afterwards."
        />
      ) : (
        <StepHeader
          title="Every drawer is counted"
          message="Tap a drawer to see its breakdown."
        />
      )}
      <DrawerList title="Drawers" drawers={drawers} onSelect={setSelectedId} />
      {selectedDrawer && (
        <DrawerCountSheet
          drawer={selectedDrawer}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

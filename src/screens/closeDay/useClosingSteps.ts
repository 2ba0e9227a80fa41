import type {IconName} from '../../components/Icon';
import {formatCount, joinDetails} from '../../domain/text';
import {selectClosingOrders} from '../../features/shifts/closingOrders';
import {selectDrawerSessions} from '../../features/shifts/drawerSelectors';
import {selectLeftoverQty} from '../../features/stock/leftoverSelectors';
import {useAppSelector} from '../../hooks/redux';
import {useOpenTimeEntries} from '../../hooks/useOpenTimeEntries';

export type StepName = 'Orders' | 'Leftovers' | 'Drawer' | 'Staff' | 'Summary';

export interface ClosingStep {
  name: StepName;
  icon: IconName;
  isDone: boolean;
  /** The day can close while this step is not done. */
  isOptional?: boolean;
  status: string;
}

export interface StepProps {
  businessDate: string;
  /** The steps that keep the day from being closed. */
  blockingSteps: ClosingStep[];
  onSelectStep(name: StepName): void;
}

/** Derives each step's progress from the records, so it is the same on every device. */
export function useClosingSteps(businessDate: string): {
  steps: ClosingStep[];
  blockingSteps: ClosingStep[];
} {
  const orderCount = useAppSelector(
    state => selectClosingOrders(state, businessDate).length,
  );
  const leftoverQty = useAppSelector(state =>
    selectLeftoverQty(state, businessDate),
  );
  const openDrawerCount = useAppSelector(selectDrawerSessions).filter(
    session => session.state === 'open',
  ).length;
  const {running, missed} = useOpenTimeEntries();
  const staffStatus = joinDetails(
    running.length > 0 && `${running.length} on the clock`,
    missed.length > 0 && formatCount(missed.length, 'missed clock-out'),
  );
  const tasks: ClosingStep[] = [
    {
      name: 'Orders',
      icon: 'receipt-outline',
      isDone: orderCount === 0,
      status: `${orderCount || 'None'} unfinished`,
    },
    // Optional, because a carry-over has no record until the next day starts.
    {
      name: 'Leftovers',
      icon: 'basket-outline',
      isDone: leftoverQty === 0,
      isOptional: true,
      status: `${leftoverQty || 'Nothing'} on the shelf`,
    },
    {
      name: 'Drawer',
      icon: 'cash-outline',
      isDone: openDrawerCount === 0,
      status: `${openDrawerCount || 'Nothing'} to count`,
    },
    {
      name: 'Staff',
      icon: 'people-outline',
      isDone: staffStatus === '',
      status: staffStatus || 'No one on the clock',
    },
  ];
  const blockingSteps = tasks.filter(step => !step.isDone && !step.isOptional);
  const summary: ClosingStep = {
    name: 'Summary',
    icon: 'bar-chart-outline',
    isDone: blockingSteps.length === 0,
    status: 'Sales, cash and hours',
  };
  return {steps: [...tasks, summary], blockingSteps};
}

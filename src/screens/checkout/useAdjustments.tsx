import type {IconName} from '../../components/Icon';
import {useEditCartDiscount} from '../../components/orders/useEditCartDiscount';
import {useDialog} from '../../components/overlays/dialogs';
import type {Split} from '../../domain/orders/split';
import type {Bill, CheckoutTarget} from '../../features/checkout/selectors';
import {SplitSheet} from './components/SplitSheet';

/** An action that changes the amount to charge. */
export interface Adjustment {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface AdjustmentOptions {
  target: CheckoutTarget;
  bill: Bill;
  isSplit: boolean;
  onSplitChange(split: Split): void;
  onEditTip(): void;
}

export function useAdjustments({
  target,
  bill,
  isSplit,
  onSplitChange,
  onEditTip,
}: AdjustmentOptions): Adjustment[] {
  const showDialog = useDialog();
  const editDiscount = useEditCartDiscount();

  async function editSplit(): Promise<void> {
    const split = await showDialog<Split>(close => (
      <SplitSheet dueCents={bill.dueCents} isSplit={isSplit} onClose={close} />
    ));
    if (split) {
      onSplitChange(split);
    }
  }

  const adjustments: Adjustment[] = [
    {label: 'Split', icon: 'git-branch-outline', onPress: editSplit},
    {label: 'Tip', icon: 'heart-outline', onPress: onEditTip},
  ];
  // After a part payment, a discount could take the total below what is already paid.
  return target.source === 'cart' && bill.paidCents === 0
    ? [
        {label: 'Discount', icon: 'pricetag-outline', onPress: editDiscount},
        ...adjustments,
      ]
    : adjustments;
}

import {useState} from 'react';
import {useDialog} from '../../components/overlays/dialogs';
import {calculateTipCents, NO_TIP, type Tip} from '../../domain/orders/tips';
import {TipSheet} from './components/TipSheet';

export interface TipState {
  tip: Tip;
  tipCents: number;
  /** The amount that a percentage applies to. */
  baseCents: number;
  setTip(tip: Tip): void;
  /** Opens the tip sheet. */
  editTip(): Promise<void>;
}

export function useTip(baseCents: number): TipState {
  const showDialog = useDialog();
  const [tip, setTip] = useState(NO_TIP);

  async function editTip(): Promise<void> {
    const nextTip = await showDialog<Tip>(close => (
      <TipSheet baseCents={baseCents} onClose={close} />
    ));
    if (nextTip) {
      setTip(nextTip);
    }
  }

  return {
    tip,
    tipCents: calculateTipCents(tip, baseCents),
    baseCents,
    setTip,
    editTip,
  };
}

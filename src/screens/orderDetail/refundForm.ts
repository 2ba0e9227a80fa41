import {z} from 'zod';
import {
  listRefundableLines,
  type RefundedLines,
} from '../../domain/orders/refundAmounts';
import {
  convertOnlineToCash,
  draftSaleRefunds,
  type RefundDraft,
} from '../../domain/orders/refunds';
import type {Order} from '../../domain/types';
import {buildRequiredTextSchema} from '../../domain/validation';

export const refundFormSchema = z
  .object({
    scope: z.enum(['whole', 'lines']),
    qtysByLineId: z.record(z.string(), z.number()),
    reason: buildRequiredTextSchema(200, 'Choose or type a reason.'),
    isOnlineInCash: z.boolean(),
  })
  .refine(
    ({scope, qtysByLineId}) =>
      scope === 'whole' || Object.values(qtysByLineId).some(qty => qty > 0),
    {path: ['scope'], message: 'Choose at least one item.'},
  );

type RefundFormValues = z.infer<typeof refundFormSchema>;

function listChosenLines(
  order: Order,
  {scope, qtysByLineId}: RefundFormValues,
): RefundedLines {
  const refundableLines = listRefundableLines(order);
  return scope === 'whole'
    ? refundableLines
    : refundableLines
        .map(({lineId}) => ({lineId, qty: qtysByLineId[lineId] ?? 0}))
        .filter(({qty}) => qty > 0);
}

export function draftFormRefunds(
  order: Order,
  values: RefundFormValues,
): RefundDraft[] {
  const drafts = draftSaleRefunds(
    order,
    listChosenLines(order, values),
    values.reason,
  );
  return values.isOnlineInCash ? drafts.map(convertOnlineToCash) : drafts;
}

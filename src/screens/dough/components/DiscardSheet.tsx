import {z} from 'zod';
import {FormReasonField} from '../../../components/form/FormReasonField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {formatDoughName} from '../../../domain/production/dough';
import type {DoughBatch} from '../../../domain/types';
import {buildRequiredTextSchema} from '../../../domain/validation';
import {advanceDough} from '../../../features/dough/thunks';
import {useAppDispatch} from '../../../hooks/redux';

const COMMON_REASONS = [
  'Over-proofed',
  'Did not rise',
  'Mixed wrong',
  'Dropped',
  'Cooler failed',
  'Not needed',
];

const discardSchema = z.object({
  discardReason: buildRequiredTextSchema(200, 'Choose a reason, or type one.'),
});

interface DiscardSheetProps {
  dough: DoughBatch;
  onClose(): void;
}

export function DiscardSheet({dough, onClose}: DiscardSheetProps) {
  const dispatch = useAppDispatch();
  const form = useZodForm(discardSchema, {discardReason: ''});

  return (
    <FormSheet
      title={`Discard ${formatDoughName(dough)}?`}
      subtitle="This can’t be undone"
      form={form}
      submitLabel="Discard batch"
      submitVariant="danger"
      onSubmit={details =>
        dispatch(advanceDough(dough.id, 'discarded', details))
      }
      onClose={onClose}>
      <FormReasonField
        control={form.control}
        name="discardReason"
        commonReasons={COMMON_REASONS}
      />
    </FormSheet>
  );
}

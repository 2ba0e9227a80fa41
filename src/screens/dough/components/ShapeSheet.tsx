import {useController} from 'react-hook-form';
import {z} from 'zod';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {parseDecimal} from '../../../domain/decimal';
import {formatDoughName} from '../../../domain/production/dough';
import {formatCount} from '../../../domain/text';
import type {DoughBatch} from '../../../domain/types';
import {buildIntegerSchema} from '../../../domain/validation';
import {advanceDough} from '../../../features/dough/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {AmountField} from './AmountField';

/** A count above this multiple of the expected yield is a typing error. */
const MAX_YIELD_FACTOR = 4;

interface ShapeSheetProps {
  dough: DoughBatch;
  onClose(): void;
}

export function ShapeSheet({dough, onClose}: ShapeSheetProps) {
  const dispatch = useAppDispatch();
  const maxPieces = MAX_YIELD_FACTOR * Math.max(1, dough.expectedPieces);
  const form = useZodForm(
    z.object({expectedPieces: buildIntegerSchema(1, maxPieces)}),
    {
      expectedPieces: String(dough.expectedPieces),
    },
  );
  const {field, fieldState} = useController({
    control: form.control,
    name: 'expectedPieces',
  });

  function stepPieceCount(direction: number): void {
    const pieceCount = (parseDecimal(field.value, 0) ?? 0) + direction;
    field.onChange(String(Math.min(maxPieces, Math.max(1, pieceCount))));
  }

  return (
    <FormSheet
      title="How many did you shape?"
      subtitle={formatDoughName(dough)}
      width="narrow"
      form={form}
      submitLabel="Save as shaped"
      onSubmit={details => dispatch(advanceDough(dough.id, 'shaped', details))}
      onClose={onClose}>
      <AmountField
        label="Pieces shaped"
        unit="pieces"
        hint={`The recipe gives ${formatCount(dough.expectedPieces, 'piece')} of ${dough.recipeSnapshot.pieceWeightG} g.`}
        error={fieldState.error?.message}
        text={field.value}
        onChangeText={field.onChange}
        onStep={stepPieceCount}
      />
    </FormSheet>
  );
}

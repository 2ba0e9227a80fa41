import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../../../components/Button';
import type {Choice} from '../../../../components/choices';
import {FormSelectField} from '../../../../components/form/formFields';
import {Text} from '../../../../components/Text';
import type {CsvTable} from '../../../../domain/csv';
import {DEFAULT_CATEGORY_NAME} from '../../../../domain/menu/transfer/applyItemRows';
import {quoteCell} from '../../../../domain/menu/transfer/cells';
import type {ColumnIndexes} from '../../../../domain/menu/transfer/types';

const SAMPLE_ROW_COUNT = 3;

const NO_CATEGORY_CHOICE = {
  value: -1,
  label: 'None',
  detail: `New items go under ${DEFAULT_CATEGORY_NAME}`,
};

export const columnsSchema = z
  .object({
    name: z.number().min(0, 'Choose the column with the names.'),
    price: z.number().min(0, 'Choose the column with the prices.'),
    category: z.number(),
  })
  .refine(({name, price}) => name !== price, {
    path: ['price'],
    message: 'This column already holds the names.',
  });

function listColumnChoices({header, rows}: CsvTable): Choice<number>[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return header.map((name, index) => ({
    value: index,
    label: name || `Column ${index + 1}`,
    detail: sampleRows
      .map(({cells}) => cells[index])
      .filter(Boolean)
      .map(quoteCell)
      .join(', '),
  }));
}

interface ColumnsStepProps {
  table: CsvTable;
  form: UseFormReturn<ColumnIndexes, unknown>;
  onSubmit(columns: ColumnIndexes): void;
}

export function ColumnsStep({
  table,
  form: {control, handleSubmit},
  onSubmit,
}: ColumnsStepProps) {
  const choices = listColumnChoices(table);
  return (
    <>
      <Text color="textMuted">Which columns of your file hold these?</Text>
      <FormSelectField
        control={control}
        name="name"
        label="Name"
        choices={choices}
      />
      <FormSelectField
        control={control}
        name="price"
        label="Price"
        choices={choices}
      />
      <FormSelectField
        control={control}
        name="category"
        label="Category"
        choices={[NO_CATEGORY_CHOICE, ...choices]}
      />
      <Button size="large" label="Continue" onPress={handleSubmit(onSubmit)} />
    </>
  );
}

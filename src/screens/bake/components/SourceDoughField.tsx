import {SelectField} from '../../../components/form/SelectField';
import {
  type BakeSource,
  isSourceReady,
} from '../../../domain/production/bakeSource';
import {formatDoughName} from '../../../domain/production/dough';
import {formatCount, joinDetails} from '../../../domain/text';

export const NO_DOUGH = 'none';

interface SourceDoughFieldProps {
  sources: BakeSource[];
  /** A dough batch's id, or `NO_DOUGH`. */
  value: string;
  hint?: string;
  error?: string;
  onChange(value: string): void;
}

export function SourceDoughField({
  sources,
  ...fieldProps
}: SourceDoughFieldProps) {
  const doughChoices = sources.map(source => ({
    value: source.dough.id,
    label: formatDoughName(source.dough),
    detail: joinDetails(
      isSourceReady(source) ? 'Ready' : 'Not ready',
      formatCount(source.remainingPieces, 'piece'),
    ),
  }));
  return (
    <SelectField
      label="Source dough"
      choices={[
        {
          value: NO_DOUGH,
          label: 'No dough batch',
          detail: 'For dough that was not logged here',
        },
        ...doughChoices,
      ]}
      {...fieldProps}
    />
  );
}

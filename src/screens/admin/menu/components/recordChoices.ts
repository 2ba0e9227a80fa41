import type {Choice} from '../../../../components/choices';
import type {NamedRecord} from './ReorderButton';

export const NONE_CHOICE: Choice<string> = {value: '', label: 'None'};

export function listRecordChoices(records: NamedRecord[]): Choice<string>[] {
  return records.map(({id, name}) => ({value: id, label: name}));
}

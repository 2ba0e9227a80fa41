import {useState} from 'react';
import {FlatList} from 'react-native';
import {matchesQuery} from '../../domain/text';
import type {Choice, ChoiceProps} from '../choices';
import {Icon} from '../Icon';
import {Column} from '../layout';
import {ListRow} from '../ListRow';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../Text';
import {SearchField} from './SearchField';

const MAX_CHOICES_WITHOUT_SEARCH = 12;

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  onClose(): void;
}

export function ChoiceSheet<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  const [query, setQuery] = useState('');

  const renderChoice = (choice: Choice<Value>) => (
    <ListRow
      key={choice.value}
      role="radio"
      aria-checked={choice.value === value}
      title={choice.label}
      detail={choice.detail}
      leading={choice.icon && <Icon name={choice.icon} color="textMuted" />}
      trailing={
        choice.value === value && (
          <Icon name="checkmark-circle" size={24} color="primaryText" />
        )
      }
      onPress={() => {
        onChange(choice.value);
        onClose();
      }}
    />
  );

  if (choices.length <= MAX_CHOICES_WITHOUT_SEARCH) {
    return (
      <Sheet title={label} width="narrow" onClose={onClose}>
        <Column>{choices.map(renderChoice)}</Column>
      </Sheet>
    );
  }
  return (
    <Sheet holdsList title={label} width="narrow" onClose={onClose}>
      <SearchField label="Search" query={query} onChange={setQuery} />
      <FlatList
        data={choices.filter(choice =>
          matchesQuery(`${choice.label} ${choice.detail ?? ''}`, query),
        )}
        keyExtractor={choice => String(choice.value)}
        renderItem={({item}) => renderChoice(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textMuted">
            Nothing matches “{query}”. Try another word.
          </Text>
        }
      />
    </Sheet>
  );
}

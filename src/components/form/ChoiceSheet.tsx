import {useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {matchesQuery} from '../../domain/text';
import type {Choice, ChoiceProps} from '../choices';
import {Icon} from '../Icon';
import {Column} from '../layout';
import {LIST_ROW_HEIGHT, ListGroup, ListRow} from '../ListRow';
import {Sheet} from '../overlays/Sheet';
import {MAX_FONT_SCALE, Text} from '../Text';
import {SearchField} from './SearchField';

const MAX_CHOICES_WITHOUT_SEARCH = 12;
const ROW_COUNT_ABOVE_SELECTION = 2;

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
  const {fontScale} = useWindowDimensions();
  const isSearchable = choices.length > MAX_CHOICES_WITHOUT_SEARCH;

  const renderChoice = (choice: Choice<Value>) => (
    <ListRow
      key={choice.value}
      role="radio"
      aria-checked={choice.value === value}
      title={choice.label}
      detail={choice.detail}
      truncate={isSearchable}
      leading={
        choice.picture ??
        (choice.icon && <Icon name={choice.icon} color="textMuted" />)
      }
      trailing={
        choice.value === value ? (
          <Icon name="checkmark-circle" size={24} color="primaryText" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="textMuted" />
        )
      }
      onPress={() => {
        onChange(choice.value);
        onClose();
      }}
    />
  );

  if (!isSearchable) {
    return (
      <Sheet title={label} width="narrow" onClose={onClose}>
        <ListGroup>{choices.map(renderChoice)}</ListGroup>
      </Sheet>
    );
  }

  // `initialScrollIndex` needs a known row height.
  const rowHeight =
    LIST_ROW_HEIGHT * Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  const selectedIndex = choices.findIndex(choice => choice.value === value);
  return (
    <Sheet holdsList title={label} width="narrow" onClose={onClose}>
      <SearchField label="Search" query={query} onChange={setQuery} />
      <FlatList
        // Each query starts at the top of its results.
        key={query}
        data={choices.filter(choice =>
          matchesQuery(
            [choice.label, choice.detail, choice.keywords].join(' '),
            query,
          ),
        )}
        keyExtractor={choice => String(choice.value)}
        renderItem={({item}) => (
          <Column justify="center" style={{height: rowHeight}}>
            {renderChoice(item)}
          </Column>
        )}
        getItemLayout={(_data, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialScrollIndex={
          query ? 0 : Math.max(0, selectedIndex - ROW_COUNT_ABOVE_SELECTION)
        }
        initialNumToRender={20}
        windowSize={5}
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

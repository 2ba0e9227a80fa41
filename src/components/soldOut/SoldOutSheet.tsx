import {memo, useState} from 'react';
import {FlatList} from 'react-native';
import {sortBy} from '../../domain/collections';
import {joinDetails, matchesQuery} from '../../domain/text';
import {
  selectIsSoldOut,
  selectSellables,
  type Sellable,
} from '../../features/soldOut/selectors';
import {setSoldOut} from '../../features/soldOut/thunks';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {EmptyState} from '../EmptyState';
import {SearchField} from '../form/SearchField';
import {SwitchRow} from '../form/SwitchRow';
import {IconTile} from '../IconTile';
import {Divider} from '../layout';
import {Sheet} from '../overlays/Sheet';

/** Lets staff in any role mark items and options sold out for today. */
export function SoldOutSheet({onClose}: {onClose(): void}) {
  const getState = useGetState();
  const businessDate = useBusinessDate();
  const [query, setQuery] = useState('');
  // Sorted once, sold out first, so that a row does not move when it is switched.
  const [sellables] = useState(() =>
    sortBy(selectSellables(getState()), sellable =>
      selectIsSoldOut(getState(), sellable, businessDate) ? 0 : 1,
    ),
  );
  const matches = sellables.filter(({name, groupName}) =>
    matchesQuery(`${name} ${groupName}`, query),
  );
  return (
    <Sheet
      holdsList
      title="Sold out today"
      subtitle="All of it is back on sale tomorrow"
      onClose={() => onClose()}>
      <SearchField
        label="Search items and options"
        query={query}
        onChange={setQuery}
      />
      {matches.length === 0 ? (
        <EmptyState
          picture={<IconTile icon="search" size={72} />}
          title={query ? 'Nothing matches' : 'The menu is empty'}
          message={
            query
              ? 'Check the spelling, or try a shorter word.'
              : 'A manager adds items in the Menu editor.'
          }
        />
      ) : (
        <FlatList
          data={matches}
          renderItem={({item}) => (
            <SoldOutRow
              sellable={item}
              groupName={item.groupName}
              businessDate={businessDate}
            />
          )}
          ItemSeparatorComponent={Divider}
          initialNumToRender={12}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Sheet>
  );
}

interface SoldOutRowProps {
  sellable: Sellable;
  groupName: string;
  businessDate: string;
}

const SoldOutRow = memo(
  ({sellable, groupName, businessDate}: SoldOutRowProps) => {
    const dispatch = useAppDispatch();
    const runAction = useRunAction('Not saved');
    const isSoldOut = useAppSelector(state =>
      selectIsSoldOut(state, sellable, businessDate),
    );
    return (
      <SwitchRow
        label={sellable.name}
        detail={joinDetails(groupName, isSoldOut ? 'Sold out' : 'On sale')}
        value={isSoldOut}
        onChange={value =>
          runAction(() => dispatch(setSoldOut(sellable, value)))
        }
      />
    );
  },
);

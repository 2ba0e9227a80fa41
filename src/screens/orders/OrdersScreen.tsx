import {useFocusEffect} from '@react-navigation/native';
import {useState} from 'react';
import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/Button';
import {listChoices} from '../../components/choices';
import {Column, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {
  type Segment,
  SegmentedControl,
} from '../../components/SegmentedControl';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {SectionLabel} from '../../components/Text';
import {ORDER_STATE_TONES} from '../../components/orders/orderStateTones';
import {
  BOARD_STATES,
  type BoardColumns,
  type BoardState,
  listOpenOrders,
} from '../../domain/orders/board';
import {ORDER_STATE_LABELS} from '../../domain/orders/labels';
import {joinDetails} from '../../domain/text';
import {formatMinutes, formatTime} from '../../domain/time';
import {selectTypicalWaitMinutes} from '../../features/orders/selectors';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBoardColumns} from '../../hooks/useBoard';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useIsMedium, useIsWide} from '../../hooks/useIsWide';
import {useRuntime} from '../../hooks/useRuntime';
import type {ScreenProps} from '../../navigation/routes';
import {BoardColumn} from './components/BoardColumn';
import {type BoardList, BoardListButtons} from './components/BoardListButtons';
import {EmptyBoard} from './components/EmptyBoard';
import {ScheduledSheet} from './components/ScheduledSheet';
import {ToMakeSheet} from './components/ToMakeSheet';

export function OrdersScreen({navigation}: ScreenProps<'Orders'>) {
  const isWide = useIsWide();
  const isMedium = useIsMedium();
  const businessDate = useBusinessDate();
  const columns = useBoardColumns();
  const waitMinutes = useAppSelector(state =>
    selectTypicalWaitMinutes(state, businessDate),
  );
  const failure = useAppSelector(state => state.syncStatus.failure);
  const {timeZone} = useAppSelector(selectStore);
  const [openList, setOpenList] = useState<BoardList | null>(null);
  useFocusEffect(useRuntime().platform.keepScreenAwake);

  const closeList = () => setOpenList(null);
  const openCount = listOpenOrders(columns).length;
  const TabbedBoard = isMedium ? MediumBoard : NarrowBoard;
  const Board = isWide ? WideBoard : TabbedBoard;
  return (
    <Screen
      title="Orders"
      subtitle={joinDetails(
        `${openCount} open`,
        waitMinutes !== null && `typical wait ${formatMinutes(waitMinutes)}`,
      )}
      actions={
        <>
          <SyncBadge />
          {isMedium && <BoardListButtons onOpen={setOpenList} />}
          <IconButton
            icon="search"
            label="Find an order"
            onPress={() => navigation.navigate('OrderSearch')}
          />
        </>
      }
      footer={
        !isMedium && (
          <Row gap="sm">
            <BoardListButtons fill onOpen={setOpenList} />
          </Row>
        )
      }>
      {failure && (
        <Notice
          tone="neutral"
          icon="time-outline"
          isCompact={!isMedium}
          title={`No updates from other devices since ${formatTime(failure.since, timeZone)}`}
        />
      )}
      {openCount + columns.completed.length === 0 ? (
        <EmptyBoard />
      ) : (
        <Board columns={columns} />
      )}
      {openList === 'toMake' && <ToMakeSheet onClose={closeList} />}
      {openList === 'scheduled' && <ScheduledSheet onClose={closeList} />}
    </Screen>
  );
}

interface WideBoardProps {
  columns: BoardColumns;
  states?: readonly BoardState[];
}

function WideBoard({columns, states = BOARD_STATES}: WideBoardProps) {
  return (
    <Row fill gap="lg" align="stretch">
      {states.map(state => (
        <Column
          key={state}
          role="group"
          aria-label={`${ORDER_STATE_LABELS[state]} column`}
          fill
          gap="md">
          <Row>
            <SectionLabel>{ORDER_STATE_LABELS[state]}</SectionLabel>
            <Badge
              tone={ORDER_STATE_TONES[state]}
              label={String(columns[state].length)}
            />
          </Row>
          <BoardColumn state={state} orders={columns[state]} />
        </Column>
      ))}
    </Row>
  );
}

/** An upright tablet has room for three columns, so Completed gets its own tab. */
function MediumBoard({columns}: {columns: BoardColumns}) {
  const [tab, setTab] = useState<'open' | 'completed'>('open');
  return (
    <>
      <SegmentedControl
        label="Orders to show"
        choices={listChoices({
          open: `Open ${listOpenOrders(columns).length}`,
          completed: `Completed ${columns.completed.length}`,
        })}
        value={tab}
        onChange={setTab}
      />
      {tab === 'open' ? (
        <WideBoard
          columns={columns}
          states={BOARD_STATES.filter(state => state !== 'completed')}
        />
      ) : (
        <BoardColumn state="completed" orders={columns.completed} />
      )}
    </>
  );
}

/** Opens on the first column that has an unfinished order. */
function NarrowBoard({columns}: {columns: BoardColumns}) {
  const [visibleState, setVisibleState] = useState<BoardState>(
    BOARD_STATES.find(
      state => state !== 'completed' && columns[state].length > 0,
    ) ?? 'paid',
  );
  const segments = BOARD_STATES.map((state): Segment<BoardState> => ({
    value: state,
    label: `${ORDER_STATE_LABELS[state]} ${columns[state].length}`,
    ...(state === 'completed' && {icon: 'checkmark-done', isIconOnly: true}),
  }));
  return (
    <>
      <SegmentedControl
        label="Column"
        choices={segments}
        value={visibleState}
        onChange={setVisibleState}
      />
      <BoardColumn
        key={visibleState}
        state={visibleState}
        orders={columns[visibleState]}
      />
    </>
  );
}

import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {describeOpeningStatus} from '../../domain/openingHours';
import {canOpenSection} from '../../domain/permissions';
import {getFirstName} from '../../domain/text';
import {convertToLocalTime, getBusinessDate} from '../../domain/time';
import {selectMenuItems} from '../../features/menu/selectors';
import {selectOrdersOfDate} from '../../features/orders/selectors';
import {selectStore} from '../../features/session/selectors';
import {
  selectAllStaff,
  selectCurrentStaff,
} from '../../features/staff/selectors';
import {appLocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useClockValue} from '../../hooks/useClockValue';
import {useIsMedium, useIsWide} from '../../hooks/useIsWide';
import {FirstStepsCard} from './components/FirstStepsCard';
import {QuickActions} from './components/QuickActions';
import {SectionTiles} from './components/SectionTiles';
import {ListCards, SideCard} from './components/SideCard';
import {TodayStats} from './components/TodayStats';
import {SIDE_COLUMN_WIDTH, useTileLayout} from './useTileLayout';

const HEADER_ACTIONS_MIN_WINDOW_WIDTH = 1180;

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** Whether the store was set up today, and has neither an order nor a second staff member. */
function useIsNewStore(): boolean {
  const businessDate = useBusinessDate();
  const store = useAppSelector(selectStore);
  const [manager, ...otherStaff] = useAppSelector(selectAllStaff);
  // The only manager cannot be deactivated, so activeUpdatedAt is the time of setup.
  const isFirstDay =
    otherStaff.length === 0 &&
    getBusinessDate(manager.activeUpdatedAt, store) === businessDate;
  return useAppSelector(
    state => isFirstDay && selectOrdersOfDate(state, businessDate).length === 0,
  );
}

/** Home stays mounted under every section, so it renders nothing while it is covered. */
export function HomeScreen() {
  return useIsFocused() ? <HomeContent /> : null;
}

function HomeContent() {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const isMedium = useIsMedium();
  const store = useAppSelector(selectStore);
  const staff = useAppSelector(selectCurrentStaff);
  const hasMenu = useAppSelector(state => selectMenuItems(state).length > 0);
  const isNewStore = useIsNewStore();
  const greeting = useClockValue(now =>
    getGreeting(convertToLocalTime(now, store.timeZone).hour()),
  );
  const openingStatus = useClockValue(now => describeOpeningStatus(store, now));
  const {rows} = useTileLayout();
  // A lone tile would stretch across a tablet's screen.
  const isTileBesideLists = isWide && rows.flat().length === 1;
  // A role without a drawer has one action, which any tablet's header has room for.
  const hasHeaderActions =
    useWindowDimensions().width >= HEADER_ACTIONS_MIN_WINDOW_WIDTH ||
    (isMedium && !canOpenSection(staff.role, 'Register'));
  const SwitchButton = isMedium ? Button : IconButton;

  return (
    <Screen
      scroll
      title={`${greeting}, ${getFirstName(staff.displayName)}`}
      subtitle={`${store.name} · ${openingStatus}`}
      actions={
        <>
          {isWide && <SyncBadge />}
          {hasHeaderActions && <QuickActions isInHeader />}
          <SwitchButton
            variant="secondary"
            icon="swap-horizontal"
            label="Switch staff"
            onPress={() => dispatch(appLocked())}
          />
        </>
      }>
      {hasMenu && !isNewStore ? (
        <TodayStats />
      ) : (
        staff.role === 'manager' && <FirstStepsCard hasMenu={hasMenu} />
      )}
      {!hasHeaderActions && <QuickActions />}
      {isWide && rows.length > 1 ? (
        <Row gap="lg" align="stretch" style={styles.wideBody}>
          <Column fill gap="lg">
            <SectionTiles />
          </Column>
          <Column style={styles.sideColumn}>
            <SideCard />
          </Column>
        </Row>
      ) : (
        <>
          {!isTileBesideLists && <SectionTiles />}
          <ListCards>{isTileBesideLists && <SectionTiles />}</ListCards>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideBody: {flexGrow: 1},
  sideColumn: {width: SIDE_COLUMN_WIDTH},
});

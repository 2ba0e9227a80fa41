import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {describeOpeningStatus} from '../../domain/openingHours';
import {getFirstName} from '../../domain/text';
import {convertToLocalTime} from '../../domain/time';
import {selectMenuItems} from '../../features/menu/selectors';
import {selectStore} from '../../features/session/selectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {appLocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useIsWide} from '../../hooks/useIsWide';
import {AttentionCard} from './components/AttentionCard';
import {FirstStepsCard} from './components/FirstStepsCard';
import {SectionTiles} from './components/SectionTiles';
import {TodayStats} from './components/TodayStats';
import {SIDE_COLUMN_WIDTH, useTileLayout} from './useTileLayout';

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** Home stays mounted under every section, so it renders nothing while it is covered. */
export function HomeScreen() {
  return useIsFocused() ? <HomeContent /> : null;
}

function HomeContent() {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const store = useAppSelector(selectStore);
  const staff = useAppSelector(selectCurrentStaff);
  const hasMenu = useAppSelector(state => selectMenuItems(state).length > 0);
  const greeting = useClockValue(now =>
    getGreeting(convertToLocalTime(now, store.timeZone).hour()),
  );
  const openingStatus = useClockValue(now => describeOpeningStatus(store, now));
  const hasSeveralTileRows = useTileLayout().rows.length > 1;
  const SwitchButton = isWide ? Button : IconButton;

  return (
    <Screen
      scroll
      title={`${greeting}, ${getFirstName(staff.displayName)}`}
      subtitle={`${store.name} · ${openingStatus}`}
      actions={
        <>
          {isWide && <SyncBadge />}
          <SwitchButton
            variant="secondary"
            icon="swap-horizontal"
            label="Switch staff"
            onPress={() => dispatch(appLocked())}
          />
        </>
      }>
      {hasMenu ? (
        <TodayStats />
      ) : (
        staff.role === 'manager' && <FirstStepsCard />
      )}
      {isWide ? (
        <Row
          gap="lg"
          align="stretch"
          style={hasSeveralTileRows && styles.wideBody}>
          <Column fill gap="lg">
            <SectionTiles />
          </Column>
          <Column style={styles.sideColumn}>
            <AttentionCard />
          </Column>
        </Row>
      ) : (
        <>
          <SectionTiles />
          <Column>
            <AttentionCard />
          </Column>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideBody: {flexGrow: 1},
  sideColumn: {width: SIDE_COLUMN_WIDTH},
});

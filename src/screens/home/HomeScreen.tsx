import {useIsFocused} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Column, Grid, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {describeOpeningStatus} from '../../domain/openingHours';
import {type Section, SECTIONS_BY_ROLE} from '../../domain/permissions';
import {getFirstName} from '../../domain/text';
import {convertToLocalTime} from '../../domain/time';
import {selectMenuItems} from '../../features/menu/selectors';
import {selectStore} from '../../features/session/selectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {appLocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useIsWide} from '../../hooks/useIsWide';
import {AdminTile} from './components/AdminTile';
import {AttentionCard} from './components/AttentionCard';
import {BakeTile} from './components/BakeTile';
import {DoughTile} from './components/DoughTile';
import {FirstStepsCard} from './components/FirstStepsCard';
import {OrdersTile} from './components/OrdersTile';
import {RegisterTile} from './components/RegisterTile';
import {TodayStats} from './components/TodayStats';

const SECTION_TILES: Record<Exclude<Section, 'Home'>, ComponentType> = {
  Register: RegisterTile,
  Orders: OrdersTile,
  Bake: BakeTile,
  Dough: DoughTile,
  Admin: AdminTile,
};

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
  const SwitchButton = isWide ? Button : IconButton;
  const tiles = SECTIONS_BY_ROLE[staff.role]
    .filter(section => section !== 'Home')
    .map(section => {
      const Tile = SECTION_TILES[section];
      return <Tile key={section} />;
    });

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
      {staff.role === 'manager' &&
        (hasMenu ? <TodayStats /> : <FirstStepsCard />)}
      {isWide ? (
        <Row gap="lg" align="stretch" style={styles.wideBody}>
          <Column fill>
            <Grid
              columnCount={Math.min(3, Math.max(2, tiles.length))}
              gap="lg"
              grow={tiles.length > 3}>
              {tiles}
            </Grid>
          </Column>
          <Column style={styles.sideColumn}>
            <AttentionCard />
          </Column>
        </Row>
      ) : (
        <>
          <Grid columnCount={2}>{tiles}</Grid>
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
  sideColumn: {width: 276},
});

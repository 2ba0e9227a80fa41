import {useFocusEffect} from '@react-navigation/native';
import moment from 'moment-timezone';
import {useCallback, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import type {MenuItem} from '../../domain/types';
import {selectBakedItems} from '../../features/menu/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBakePlan} from '../../hooks/useBakePlan';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useGutter, useIsMedium, useIsWide} from '../../hooks/useIsWide';
import {useRuntime} from '../../hooks/useRuntime';
import {BakeBatchSheet} from './components/BakeBatchSheet';
import {BatchList} from './components/BatchList';
import {CountSheet} from './components/CountSheet';
import {EmptyBakePlan} from './components/EmptyBakePlan';
import {ForecastGroup} from './components/ForecastGroup';
import {LeftoversNotice} from './components/LeftoversNotice';
import {PlanList} from './components/PlanList';
import {PlanTable} from './components/PlanTable';
import {ReadyDoughList} from './components/ReadyDoughList';
import {StockAlert} from './components/StockAlert';
import {TimerScrollView} from './components/TimerScrollView';
import {WasteSheet} from './components/WasteSheet';

const TABLE_MIN_WINDOW_WIDTH = 1020;

type OpenSheet =
  | {name: 'batch'; item: MenuItem}
  | {name: 'count'; items: MenuItem[]}
  | {name: 'waste'};

export function BakePlanScreen() {
  const isWide = useIsWide();
  const isTable = useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH;
  const ActionButton = useIsMedium() ? Button : IconButton;
  const bottomPadding = {paddingBottom: useGutter()};

  const items = useAppSelector(selectBakedItems);
  const rows = useBakePlan();
  const subtitle = moment.utc(useBusinessDate()).format('dddd, MMMM D');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openBatchSheet = useCallback(
    (item: MenuItem) => setSheet({name: 'batch', item}),
    [],
  );
  const openCountSheet = useCallback(
    (item: MenuItem) => setSheet({name: 'count', items: [item]}),
    [],
  );
  useFocusEffect(useRuntime().platform.keepScreenAwake);

  if (rows.length === 0) {
    return (
      <Screen scroll title="Bake plan" subtitle={subtitle}>
        <BatchList />
        <EmptyBakePlan />
      </Screen>
    );
  }

  const closeSheet = () => setSheet(null);

  const startButton = (
    <Button
      icon="add"
      size={isWide ? 'regular' : 'large'}
      label="Start bake batch"
      onPress={() => openBatchSheet(rows[0].item)}
    />
  );
  const planProps = {rows, onStart: openBatchSheet, onCount: openCountSheet};
  const WidePlan = isTable ? PlanTable : PlanList;

  return (
    <>
      <Screen
        title="Bake plan"
        subtitle={subtitle}
        actions={
          <>
            {isWide && <SyncBadge />}
            <ActionButton
              variant="secondary"
              icon="clipboard-outline"
              label="Count"
              onPress={() => setSheet({name: 'count', items})}
            />
            <ActionButton
              variant="secondary"
              icon="trash-outline"
              label="Log waste"
              onPress={() => setSheet({name: 'waste'})}
            />
            {isWide && startButton}
          </>
        }
        mainAction={!isWide && startButton}>
        {isWide ? (
          <Row fill gap="lg" align="stretch">
            <Column fill gap="md" style={bottomPadding}>
              <LeftoversNotice />
              <StockAlert onStart={openBatchSheet} />
              <WidePlan {...planProps} />
            </Column>
            <Column style={[styles.sideColumn, bottomPadding]}>
              <TimerScrollView>
                <BatchList />
                <ReadyDoughList />
                <ForecastGroup />
              </TimerScrollView>
            </Column>
          </Row>
        ) : (
          <PlanList
            {...planProps}
            timers={
              <>
                <StockAlert onStart={openBatchSheet} />
                <BatchList />
                <LeftoversNotice />
              </>
            }
            footer={
              <>
                <ReadyDoughList />
                <ForecastGroup />
              </>
            }
          />
        )}
      </Screen>
      {sheet?.name === 'batch' && (
        <BakeBatchSheet
          initialItem={sheet.item}
          rows={rows}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'count' && (
        <CountSheet items={sheet.items} rows={rows} onClose={closeSheet} />
      )}
      {sheet?.name === 'waste' && (
        <WasteSheet rows={rows} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({sideColumn: {width: '28%', minWidth: 300}});

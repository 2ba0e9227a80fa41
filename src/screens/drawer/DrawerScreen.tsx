import {useState} from 'react';
import {Column, Grid} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {selectDevice} from '../../features/session/selectors';
import {
  selectDrawers,
  selectSessionlessMovements,
} from '../../features/shifts/drawerSelectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsMedium} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {ClosedDrawerCard} from './components/ClosedDrawerCard';
import {DrawerCountSheet} from './components/DrawerCountSheet';
import {DrawerList} from './components/DrawerList';
import {MovementList} from './components/MovementList';
import {OpenDrawerCard} from './components/OpenDrawerCard';

export function DrawerScreen({navigation}: ScreenProps<'Drawer'>) {
  const isMedium = useIsMedium();
  const device = useAppSelector(selectDevice);
  const {role} = useAppSelector(selectCurrentStaff);
  const isVisible = ({deviceId}: {deviceId: string}) =>
    role === 'manager' || deviceId === device.id;
  const drawers = useAppSelector(selectDrawers).filter(({session}) =>
    isVisible(session),
  );
  const sessionlessMovements = useAppSelector(
    selectSessionlessMovements,
  ).filter(isVisible);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDrawer = drawers.find(({session}) => session.id === selectedId);
  const openDrawers = drawers.filter(({session}) => session.state === 'open');
  const ownDrawer = openDrawers.find(
    ({session}) => session.deviceId === device.id,
  );
  const otherDrawers = openDrawers.filter(drawer => drawer !== ownDrawer);

  return (
    <Screen
      scroll
      title="Cash drawer"
      subtitle={device.name}
      onBack={navigation.goBack}>
      <Grid columnCount={isMedium ? 2 : 1} gap="lg">
        <Column gap="lg">
          {ownDrawer ? (
            <>
              <OpenDrawerCard
                drawer={ownDrawer}
                onCount={() => setSelectedId(ownDrawer.session.id)}
              />
              <MovementList movements={ownDrawer.movements} />
            </>
          ) : (
            <ClosedDrawerCard />
          )}
        </Column>
        <Column gap="lg">
          {otherDrawers.length > 0 && (
            <DrawerList
              title="Open on other devices"
              drawers={otherDrawers}
              onSelect={setSelectedId}
            />
          )}
          <DrawerList
            title="Recent counts"
            emptyMessage="No drawer was counted today or yesterday."
            drawers={drawers.filter(({session}) => session.state === 'closed')}
            onSelect={setSelectedId}
          />
          <MovementList
            title="Opened between shifts"
            movements={sessionlessMovements}
          />
        </Column>
      </Grid>
      {selectedDrawer && (
        <DrawerCountSheet
          drawer={selectedDrawer}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

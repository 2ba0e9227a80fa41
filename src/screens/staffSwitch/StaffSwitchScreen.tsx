import {memo, Suspense, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Badge} from '../../components/Badge';
import {useCardStyles} from '../../components/Card';
import {Column, Grid} from '../../components/layout';
import {StaffAvatar} from '../../components/staff/StaffAvatar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {ROLE_LABELS} from '../../domain/staff';
import {selectDevice, selectStore} from '../../features/session/selectors';
import {selectActiveStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useOpenTimeEntries} from '../../hooks/useOpenTimeEntries';
import {LazyPinPrompt} from '../../navigation/lazyComponents';
import {spacing} from '../../theme/tokens';

const TILE_WIDTH = 200;
const MAX_COLUMN_COUNT = 4;

/** A name that is tapped before `canUnlock` opens its keypad then. */
export function StaffSwitchScreen({canUnlock}: {canUnlock: boolean}) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = useAppSelector(selectActiveStaff).find(
    member => member.id === selectedId,
  );
  return (
    <>
      <StaffList onSelect={setSelectedId} />
      <Suspense>
        {canUnlock && (
          <LazyPinPrompt
            member={selectedMember}
            onClose={() => setSelectedId(null)}
          />
        )}
      </Suspense>
    </>
  );
}

const StaffList = memo(({onSelect}: {onSelect(staffId: string): void}) => {
  const cardStyles = useCardStyles();
  const store = useAppSelector(selectStore);
  const device = useAppSelector(selectDevice);
  const staff = useAppSelector(selectActiveStaff);
  const {running} = useOpenTimeEntries();
  const fittingCount = Math.max(
    2,
    Math.floor(useWindowDimensions().width / TILE_WIDTH),
  );
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    fittingCount,
    Math.max(1, staff.length),
  );

  return (
    <WelcomeScreen
      title="Who’s working?"
      subtitle={`${store.name} · ${device.name}`}
      maxWidth={Math.max(1.5, columnCount) * TILE_WIDTH}>
      <Grid columnCount={columnCount}>
        {staff.map(member => (
          <Touchable
            key={member.id}
            label={member.displayName}
            onPress={() => onSelect(member.id)}
            style={[cardStyles.card, styles.tile]}>
            <StaffAvatar member={member} size={64} />
            <Column gap="xxs" style={styles.caption}>
              <Text variant="heading" align="center" numberOfLines={2}>
                {member.displayName}
              </Text>
              <Text variant="caption" color="textMuted" align="center">
                {ROLE_LABELS[member.role]}
              </Text>
            </Column>
            {running.some(entry => entry.staffId === member.id) && (
              <Badge tone="success" label="On the clock" />
            )}
          </Touchable>
        ))}
      </Grid>
    </WelcomeScreen>
  );
});

const styles = StyleSheet.create({
  caption: {alignSelf: 'stretch'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {SoldOutSheet} from '../../../components/soldOut/SoldOutSheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {canOpenSection} from '../../../domain/permissions';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsMedium} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';
import {spacing} from '../../../theme/tokens';

interface ActionProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function QuickActions({isInHeader}: {isInHeader?: boolean}) {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  const [isSoldOutOpen, setIsSoldOutOpen] = useState(false);
  const hasDrawer = canOpenSection(role, 'Register');
  // A lone action spans a phone's screen, which suits a button and not a tile.
  const Action = isInHeader || !hasDrawer ? ActionButton : ActionTile;
  return (
    <>
      <Row align="stretch">
        <Action
          icon="ban-outline"
          label="Sold out"
          onPress={() => setIsSoldOutOpen(true)}
        />
        {hasDrawer && (
          <Action
            icon="cash-outline"
            label="Cash drawer"
            onPress={() => navigation.navigate('Drawer')}
          />
        )}
        {canOpenSection(role, 'Reports') && (
          <Action
            icon="moon-outline"
            label="Close day"
            onPress={() => navigation.navigate('CloseDay')}
          />
        )}
      </Row>
      {isSoldOutOpen && (
        <SoldOutSheet onClose={() => setIsSoldOutOpen(false)} />
      )}
    </>
  );
}

function ActionButton(props: ActionProps) {
  return <Button variant="secondary" fill={!useIsMedium()} {...props} />;
}

function ActionTile({label, icon, onPress}: ActionProps) {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[cardStyles.card, styles.tile]}>
      <Icon name={icon} size={22} color="primaryText" />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.sm},
});

/** The parts that the docked cart and the phone's cart sheet share. */
import {StyleSheet} from 'react-native';
import {listChoices} from '../../../components/choices';
import {Icon, type IconName} from '../../../components/Icon';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {MAX_FONT_SCALE, Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatAllergens} from '../../../domain/menu/allergens';
import {isCustomerMissing} from '../../../domain/orders/cart';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {formatPickupTime} from '../../../domain/orders/pickupTimes';
import {joinDetails, preventBreaksAfterNumbers} from '../../../domain/text';
import type {OrderType} from '../../../domain/types';
import {selectCart} from '../../../features/cart/selectors';
import {orderTypeChanged} from '../../../features/cart/slice';
import {selectChangesStartedOrder} from '../../../features/cart/warnings';
import {selectStore} from '../../../features/session/selectors';
import {
  useAppDispatch,
  useAppSelector,
  useGetState,
} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import {useTheme} from '../../../theme/ThemeProvider';
import {radii, sizes, spacing, type Tone, tones} from '../../../theme/tokens';
import {useEditCustomer} from '../cartActions';
import {PickupTimeSheet} from './PickupTimeSheet';

const ORDER_TYPE_CHOICES = listChoices(ORDER_TYPE_LABELS);

interface DetailButtonProps {
  text: string;
  label?: string;
  icon: IconName;
  tone: Tone;
  numberOfLines?: number;
  onPress(): void;
}

/** Shows one detail of the order, and opens its editor. */
function DetailButton({
  text,
  label = text,
  icon,
  tone,
  numberOfLines,
  onPress,
}: DetailButtonProps) {
  const {colors} = useTheme();
  const color = tone === 'neutral' ? 'text' : tones[tone].text;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.detail, {backgroundColor: colors[tones[tone].tint]}]}>
      <Icon name={icon} color={color} />
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={numberOfLines ? 1.15 : MAX_FONT_SCALE}
        style={styles.detailText}>
        {preventBreaksAfterNumbers(text)}
      </Text>
    </Touchable>
  );
}

export function CustomerButton() {
  const editCustomer = useEditCustomer();
  const name = useAppSelector(state => selectCart(state).customerName);
  const phone = useAppSelector(state => selectCart(state).customerPhone);
  return (
    <DetailButton
      tone="neutral"
      icon="person-outline"
      text={name ?? phone ?? 'Customer'}
      label={joinDetails(name, phone) || 'Add customer'}
      numberOfLines={1}
      onPress={editCustomer}
    />
  );
}

function PickupTimeButton({dueAt}: {dueAt: string}) {
  const showDialog = useDialog();
  const {timeZone} = useAppSelector(selectStore);
  const time = useClockValue(now => formatPickupTime(dueAt, timeZone, now));
  const isOverdue = useClockValue(now => dueAt < now);

  function editPickupTime(): void {
    showDialog(close => <PickupTimeSheet onClose={close} />);
  }

  return (
    <DetailButton
      tone={isOverdue ? 'warning' : 'primary'}
      icon="calendar-outline"
      text={joinDetails(isOverdue ? 'Was due' : 'Pickup', time)}
      onPress={editPickupTime}
    />
  );
}

/** The order type, with any pickup time, allergies and warning about the kitchen. */
export function CartOptions() {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const editCustomer = useEditCustomer();
  const editAllergies = useEditCustomer({focusesName: false});
  const type = useAppSelector(state => selectCart(state).type);
  const dueAt = useAppSelector(state => selectCart(state).dueAt);
  const allergies = useAppSelector(state =>
    formatAllergens(selectCart(state).allergies),
  );
  const changesStartedOrder = useAppSelector(selectChangesStartedOrder);

  function changeOrderType(nextType: OrderType): void {
    dispatch(orderTypeChanged(nextType));
    if (isCustomerMissing(selectCart(getState()))) {
      editCustomer();
    }
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label="Order type"
        choices={ORDER_TYPE_CHOICES}
        value={type}
        onChange={changeOrderType}
      />
      {dueAt ? <PickupTimeButton dueAt={dueAt} /> : null}
      {allergies ? (
        <DetailButton
          tone="danger"
          icon="medkit-outline"
          text={`Allergic to ${allergies}`}
          onPress={editAllergies}
        />
      ) : null}
      {changesStartedOrder && (
        <Notice
          tone="warning"
          title="Tell the kitchen what changed"
          message="They have already started this order."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  detailText: {flexShrink: 1},
});

import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chips';
import {ChoiceSheet} from '../../../components/form/ChoiceSheet';
import {Field} from '../../../components/form/Field';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {Row} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import {formatRelativeDate} from '../../../domain/dateLabels';
import {describeDayHours} from '../../../domain/openingHours';
import {listPickupTimes} from '../../../domain/orders/pickupTimes';
import {addDays, formatTime, getCalendarDate} from '../../../domain/time';
import {selectCart} from '../../../features/cart/selectors';
import {dueTimeChanged} from '../../../features/cart/slice';
import {selectStore} from '../../../features/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRuntime} from '../../../hooks/useRuntime';

const CHIP_DAY_COUNT = 3;
const SCHEDULABLE_DAY_COUNT = 180;

export function PickupTimeSheet({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const store = useAppSelector(selectStore);
  const cartDueAt = useAppSelector(state => selectCart(state).dueAt);
  const now = useRuntime().clock.getNow();
  const [dueAt, setDueAt] = useState(
    cartDueAt && cartDueAt > now ? cartDueAt : null,
  );
  const [date, setDate] = useState(
    getCalendarDate(dueAt ?? now, store.timeZone),
  );
  const pickupTimes = listPickupTimes(date, store, now);
  const [includesClosedHours, setIncludesClosedHours] = useState(
    pickupTimes.some(time => time.dueAt === dueAt && !time.isStoreOpen),
  );
  const timeChoices = pickupTimes
    .filter(time => time.isStoreOpen || includesClosedHours)
    .map(time => ({
      value: time.dueAt,
      label: formatTime(time.dueAt, store.timeZone),
      detail: time.isStoreOpen ? undefined : 'Store closed',
    }));
  const hours = describeDayHours(store.openingHours, date);

  function submitDueTime(nextDueAt: string | null): void {
    dispatch(dueTimeChanged(nextDueAt));
    onClose();
  }

  return (
    <Sheet
      title="Schedule pickup"
      subtitle={`The kitchen gets it ${store.scheduledLeadMin} min before`}
      width="narrow"
      onClose={onClose}
      footer={
        <>
          {cartDueAt ? (
            <Button
              variant="plain"
              label="Remove pickup time"
              onPress={() => submitDueTime(null)}
            />
          ) : null}
          <Button
            size="large"
            label="Set pickup time"
            disabled={!timeChoices.some(({value}) => value === dueAt)}
            onPress={() => submitDueTime(dueAt)}
          />
        </>
      }>
      <DayField
        today={getCalendarDate(now, store.timeZone)}
        date={date}
        onChange={setDate}
      />
      {timeChoices.length > 0 ? (
        <SelectField
          label="Time"
          hint={hours}
          choices={timeChoices}
          value={dueAt}
          onChange={setDueAt}
        />
      ) : (
        <Field
          label="Time"
          error={`${hours}. No pickup times are left, so choose another day.`}
        />
      )}
      <SwitchRow
        label="Outside opening hours"
        detail="Also list times when the store is closed"
        value={includesClosedHours}
        onChange={setIncludesClosedHours}
      />
    </Sheet>
  );
}

interface DayFieldProps {
  today: string;
  date: string;
  onChange(date: string): void;
}

/** Chips for the next few days, and a list for the later ones. */
function DayField({today, date, onChange}: DayFieldProps) {
  const {openingHours} = useAppSelector(selectStore);
  const showDialog = useDialog();
  const listDates = (length: number) =>
    Array.from({length}, (_, index) => addDays(today, index));

  function openDayList(): void {
    const choices = listDates(SCHEDULABLE_DAY_COUNT)
      .slice(CHIP_DAY_COUNT)
      .map(value => ({
        value,
        label: formatRelativeDate(value, today),
        detail: describeDayHours(openingHours, value),
      }));
    showDialog(close => (
      <ChoiceSheet
        label="Pickup day"
        choices={choices}
        value={date}
        onChange={onChange}
        onClose={close}
      />
    ));
  }

  return (
    <Field label="Day">
      <Row role="radiogroup" aria-label="Day" gap="sm" wrap>
        {[...new Set([...listDates(CHIP_DAY_COUNT), date])].map(chipDate => (
          <Chip
            key={chipDate}
            label={formatRelativeDate(chipDate, today)}
            selected={chipDate === date}
            onPress={() => onChange(chipDate)}
          />
        ))}
        <Chip label="Later…" selected={false} onPress={openDayList} />
      </Row>
    </Field>
  );
}

import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {z} from 'zod';
import {
  closesAfterMidnight,
  formatTimeOfDay,
  WEEKDAY_NAMES,
} from '../../domain/openingHours';
import type {openingHoursSchema} from '../../domain/storeSettings';
import type {DayHours} from '../../domain/types';
import {sizes, spacing} from '../../theme/tokens';
import {Button} from '../Button';
import {ChoiceSheet} from '../form/ChoiceSheet';
import {Icon} from '../Icon';
import {Column, Row} from '../layout';
import {useDialog} from '../overlays/dialogs';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {listTimeChoices} from './timeChoices';

/** The field of `openingHoursSchema`. It needs a FormProvider above it. */
export function OpeningHoursFields() {
  const {value: week, onChange} = useController<
    z.input<typeof openingHoursSchema>,
    'openingHours'
  >({name: 'openingHours'}).field;

  function changeDay(dayIndex: number, fields: Partial<DayHours>): void {
    onChange(
      week.map((hours, index) =>
        index === dayIndex ? {...hours, ...fields} : hours,
      ),
    );
  }

  return (
    <Column gap="sm">
      {week.map((hours, dayIndex) => {
        const {isOpen, opensAt, closesAt} = hours;
        const dayName = WEEKDAY_NAMES[dayIndex];
        return (
          <Column key={dayName} gap="xxs">
            <Row gap="sm">
              <Touchable
                role="checkbox"
                label={`Open on ${dayName}`}
                aria-checked={isOpen}
                onPress={() => changeDay(dayIndex, {isOpen: !isOpen})}
                style={styles.day}>
                <Icon
                  name={isOpen ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={isOpen ? 'primaryText' : 'textMuted'}
                />
                <Text variant="bodyStrong">{dayName.slice(0, 3)}</Text>
              </Touchable>
              {isOpen ? (
                <>
                  <TimeButton
                    label={`${dayName} opens`}
                    value={opensAt}
                    onChange={time => changeDay(dayIndex, {opensAt: time})}
                  />
                  <TimeButton
                    label={`${dayName} closes`}
                    value={closesAt}
                    onChange={time => changeDay(dayIndex, {closesAt: time})}
                  />
                </>
              ) : (
                <Text fill color="textMuted" align="center">
                  Closed
                </Text>
              )}
            </Row>
            {closesAfterMidnight(hours) && (
              <Text variant="caption" color="warningText" align="right">
                Open overnight, until {WEEKDAY_NAMES[(dayIndex + 1) % 7]}
              </Text>
            )}
          </Column>
        );
      })}
      <Button
        variant="plain"
        label="Use Monday’s hours every day"
        onPress={() => onChange(week.map(() => week[0]))}
      />
    </Column>
  );
}

interface TimeButtonProps {
  label: string;
  value: string;
  onChange(timeOfDay: string): void;
}

function TimeButton(props: TimeButtonProps) {
  const showDialog = useDialog();
  const time = formatTimeOfDay(props.value);

  function chooseTime(): void {
    showDialog(close => (
      <ChoiceSheet {...props} choices={listTimeChoices(15)} onClose={close} />
    ));
  }

  return (
    <Button
      fill
      variant="secondary"
      label={time}
      accessibilityLabel={`${props.label}: ${time}`}
      onPress={chooseTime}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 76,
    minHeight: sizes.minTouchTarget,
  },
});

import {
  buildCorrectionSchema,
  buildCorrectionValues,
  reasonSchema,
} from '../../domain/shifts/correctionForm';
import {joinDetails} from '../../domain/text';
import {formatDateTime} from '../../domain/time';
import type {TimeEntry} from '../../domain/types';
import {selectStore} from '../../features/session/selectors';
import {
  correctTimeEntry,
  deleteTimeEntry,
} from '../../features/shifts/timeClockThunks';
import {selectAllStaff} from '../../features/staff/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {useRuntime} from '../../hooks/useRuntime';
import {useStaffName} from '../../hooks/useStaffName';
import {Button} from '../Button';
import {FormSelectField, FormTextField} from '../form/formFields';
import {FormReasonField} from '../form/FormReasonField';
import {FormSheet} from '../form/FormSheet';
import {useZodForm} from '../form/useZodForm';
import {Grid} from '../layout';
import {useConfirm} from '../overlays/useConfirm';
import {EntryDateField} from './EntryDateField';

const COMMON_REASONS = ['Forgot to clock in', 'Forgot to clock out'];

const TIME_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: 'numbers-and-punctuation',
  selectTextOnFocus: true,
} as const;

/** Either the `entry` to correct, or the initial `date` of an entry to add. */
export type CorrectionTarget =
  {entry: TimeEntry; date?: undefined} | {entry?: undefined; date: string};

export function TimeEntrySheet({
  entry,
  date,
  onClose,
}: CorrectionTarget & {onClose(): void}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {clock} = useRuntime();
  const {timeZone} = useAppSelector(selectStore);
  const staff = useAppSelector(selectAllStaff);
  const staffName = useStaffName(entry?.staffId ?? null);
  const runAction = useRunAction('Not deleted');
  const isClockOutRequired = Boolean(entry?.clockOutAt);
  const form = useZodForm(
    buildCorrectionSchema({
      timeZone,
      isClockOutRequired,
      getNow: () => clock.getNow(),
    }),
    entry
      ? buildCorrectionValues(entry, timeZone)
      : {staffId: '', date, clockIn: '', clockOut: '', reason: ''},
  );
  const {control} = form;

  async function requestDeletion(savedEntry: TimeEntry): Promise<void> {
    const isConfirmed =
      (await form.trigger('reason', {shouldFocus: true})) &&
      (await confirm({
        title: `Delete the entry of ${staffName}?`,
        message: `The shift that began ${formatDateTime(savedEntry.clockInAt, timeZone)} will no longer count toward their hours.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await dispatch(
        deleteTimeEntry(
          savedEntry,
          reasonSchema.parse(form.getValues('reason')),
        ),
      );
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={entry ? 'Correct entry' : 'Add a missed entry'}
      subtitle={
        entry
          ? joinDetails(staffName, 'saved with your name')
          : 'Saved with your name'
      }
      onSubmit={correction => dispatch(correctTimeEntry(entry, correction))}
      onClose={onClose}>
      {!entry && (
        <FormSelectField
          control={control}
          name="staffId"
          label="Person"
          choices={staff.map(member => ({
            value: member.id,
            label: member.displayName,
            detail: member.active ? undefined : 'Deactivated',
          }))}
        />
      )}
      <EntryDateField control={control} />
      <Grid columnCount={2}>
        <FormTextField
          {...TIME_INPUT_PROPS}
          control={control}
          name="clockIn"
          dependentName="clockOut"
          label="Clock in"
          hint="Like 6:30 AM"
        />
        <FormTextField
          {...TIME_INPUT_PROPS}
          control={control}
          name="clockOut"
          label="Clock out"
          hint={isClockOutRequired ? undefined : 'Empty if still working'}
        />
      </Grid>
      <FormReasonField
        control={control}
        name="reason"
        commonReasons={COMMON_REASONS}
      />
      {entry && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete entry"
          onPress={() => runAction(() => requestDeletion(entry))}
        />
      )}
    </FormSheet>
  );
}

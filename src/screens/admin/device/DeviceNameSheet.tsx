import {z} from 'zod';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import type {Device} from '../../../domain/types';
import {buildRequiredTextSchema} from '../../../domain/validation';
import {updateRecord} from '../../../features/records/thunks';
import {useAppDispatch} from '../../../hooks/redux';

const deviceSchema = z.object({
  name: buildRequiredTextSchema(40, 'Enter a name for the device.'),
});

export function DeviceNameSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const form = useZodForm(deviceSchema, {name: device.name});
  return (
    <FormSheet
      title="Device name"
      width="narrow"
      form={form}
      onSubmit={({name}) =>
        dispatch(
          updateRecord('device', device.id, latest => ({...latest, name})),
        )
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Front counter"
        hint="It shows beside the numbers of orders taken offline."
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

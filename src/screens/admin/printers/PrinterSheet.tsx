import {Button} from '../../../components/Button';
import type {Choice} from '../../../components/choices';
import {FormColumns} from '../../../components/form/FormColumns';
import {
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {printerSchema} from '../../../domain/printing/printerForm';
import type {PrinterSettings} from '../../../domain/printing/printers';
import {
  printerRemoved,
  printerSaved,
} from '../../../features/preferences/slice';
import {useAppDispatch} from '../../../hooks/redux';
import {NameField} from '../NameField';
import {TestPrintButton} from './TestPrintButton';

const PAPER_CHOICES: Choice<PrinterSettings['columnCount']>[] = [
  {value: 32, label: '58 mm', detail: '32 characters per line'},
  {value: 48, label: '80 mm', detail: '48 characters per line'},
  {
    value: 42,
    label: '80 mm, short lines',
    detail: '42 characters. Choose this if the test print wraps.',
  },
];

const RECEIPT_CHOICES: Choice<PrinterSettings['receipts']>[] = [
  {value: 'always', label: 'After every sale'},
  {value: 'onRequest', label: 'When you tap Print'},
  {value: 'never', label: 'Never'},
];

const TICKET_CHOICES: Choice<PrinterSettings['kitchenTickets']>[] = [
  {
    value: 'always',
    label: 'Always',
    detail: 'For every order with something to prepare',
  },
  {
    value: 'whenOffline',
    label: 'Only when offline',
    detail: 'When an order can’t reach the kitchen’s board',
  },
  {value: 'never', label: 'Never'},
];

interface PrinterSheetProps {
  printer: PrinterSettings;
  isNew: boolean;
  onClose(): void;
}

export function PrinterSheet({printer, isNew, onClose}: PrinterSheetProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {host, port, ...settings} = printer;
  const form = useZodForm(printerSchema, {
    ...settings,
    address: host,
    port: String(port),
  });
  const {control} = form;

  async function removePrinter(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${printer.name}?`,
      message:
        'This device stops printing on it, including anything still waiting.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(printerRemoved(printer.id));
      onClose();
    }
  }

  return (
    <FormSheet
      title={isNew ? 'New printer' : printer.name}
      width="wide"
      form={form}
      onSubmit={values => {
        dispatch(printerSaved(values));
      }}
      onClose={onClose}>
      <FormColumns>
        <>
          <NameField control={control} isNew={isNew} />
          <FormTextField
            control={control}
            name="address"
            label="Address"
            placeholder="192.168.1.50"
            hint="Most printers print it if you hold Feed while you turn them on."
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="port"
            label="Port"
            inputMode="numeric"
          />
          <FormSelectField
            control={control}
            name="columnCount"
            label="Paper width"
            choices={PAPER_CHOICES}
          />
        </>
        <>
          <FormSelectField
            control={control}
            name="receipts"
            label="Print receipts"
            choices={RECEIPT_CHOICES}
          />
          <FormSelectField
            control={control}
            name="kitchenTickets"
            label="Print kitchen tickets"
            choices={TICKET_CHOICES}
          />
          <FormSwitchRow
            control={control}
            name="hasDrawer"
            label="Cash drawer"
            detail="Open the drawer plugged into this printer"
          />
          <TestPrintButton
            submitForm={onValid => form.handleSubmit(onValid)()}
          />
        </>
      </FormColumns>
      {!isNew && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove printer"
          onPress={removePrinter}
        />
      )}
    </FormSheet>
  );
}

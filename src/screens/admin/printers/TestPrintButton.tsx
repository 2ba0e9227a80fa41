import {Button} from '../../../components/Button';
import {showToast} from '../../../components/overlays/toasts';
import {
  formatPrinterAddress,
  type PrinterSettings,
} from '../../../domain/printing/printers';
import {printTestPage} from '../../../features/printing/directThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {PrinterError} from '../../../platform/errors';

interface TestPrintButtonProps {
  /** Validates the unsaved form, and passes its settings to `onValid`. */
  submitForm(
    onValid: (printer: PrinterSettings) => Promise<void>,
  ): Promise<unknown>;
}

export function TestPrintButton({submitForm}: TestPrintButtonProps) {
  const dispatch = useAppDispatch();
  const {isRunning, runAction} = useAsyncAction('Not printed');

  async function testPrinter(printer: PrinterSettings): Promise<void> {
    try {
      await dispatch(printTestPage(printer));
      showToast({
        tone: 'success',
        title: 'Test sent',
        message: 'If nothing came out, check the paper.',
      });
    } catch (error) {
      if (!(error instanceof PrinterError)) {
        throw error;
      }
      showToast({
        tone: 'danger',
        title: `No answer from ${formatPrinterAddress(printer)}`,
        message: 'Check that the printer is on, and on this device’s network.',
      });
    }
  }

  return (
    <Button
      variant="tinted"
      icon="print-outline"
      label="Test print"
      busy={isRunning}
      onPress={() => runAction(() => submitForm(testPrinter))}
    />
  );
}

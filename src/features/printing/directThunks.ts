/** Commands that are useful only at once, and so are never stored or retried. */
import {
  formatPrinterAddress,
  type PrinterSettings,
} from '../../domain/printing/printers';
import {SECOND_MS} from '../../domain/time';
import {encodeDrawerKick, encodeTestPage} from '../../services/printing/escPos';
import type {AppThunk} from '../reduxStore';
import {selectPrinters} from './selectors';
import {drawerKickFailed} from './slice';

/** After a longer wait for the printer, the cashier may have left the drawer. */
const KICK_TIMEOUT_MS = 3 * SECOND_MS;

function sendDrawerKick(printer: PrinterSettings): AppThunk {
  return (_dispatch, _getState, {platform, printMutex}) => {
    const deadlineMs = Date.now() + KICK_TIMEOUT_MS;
    return printMutex.runExclusive(formatPrinterAddress(printer), () => {
      if (Date.now() > deadlineMs) {
        throw new Error(
          `The drawer kick was not started within ${KICK_TIMEOUT_MS} ms`,
        );
      }
      return platform.printer.sendBytes(printer, encodeDrawerKick());
    });
  };
}

/** Opens this device's cash drawer, if a printer has one. */
export function kickDrawer(): AppThunk<void> {
  return (dispatch, getState) => {
    for (const printer of selectPrinters(getState())) {
      if (printer.hasDrawer) {
        dispatch(sendDrawerKick(printer)).catch(() =>
          dispatch(drawerKickFailed()),
        );
      }
    }
  };
}

/** Prints a sample and opens the printer's drawer. Rejects if the printer fails. */
export function printTestPage(printer: PrinterSettings): AppThunk {
  return async (dispatch, _getState, {platform, printMutex}) => {
    await printMutex.runExclusive(formatPrinterAddress(printer), () =>
      platform.printer.sendBytes(printer, encodeTestPage(printer)),
    );
    if (printer.hasDrawer) {
      await dispatch(sendDrawerKick(printer));
    }
  };
}

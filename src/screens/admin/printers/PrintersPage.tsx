import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {createId} from '../../../domain/ids';
import {
  formatPrinterAddress,
  type PrinterSettings,
} from '../../../domain/printing/printers';
import {DEFAULT_PRINTER_PORT} from '../../../domain/printing/printerForm';
import {joinDetails} from '../../../domain/text';
import {selectPrinters} from '../../../features/printing/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {PrinterSheet} from './PrinterSheet';

function createPrinter(): PrinterSettings {
  return {
    id: createId(),
    name: '',
    host: '',
    port: DEFAULT_PRINTER_PORT,
    columnCount: 48,
    receipts: 'onRequest',
    kitchenTickets: 'whenOffline',
    hasDrawer: false,
  };
}

function describePrinter(printer: PrinterSettings): string {
  return joinDetails(
    formatPrinterAddress(printer),
    printer.receipts !== 'never' && 'Receipts',
    printer.kitchenTickets === 'always' && 'Kitchen tickets',
    printer.kitchenTickets === 'whenOffline' && 'Kitchen tickets when offline',
    printer.hasDrawer && 'Cash drawer',
  );
}

export function PrintersPage({onBack}: AdminPageProps) {
  const printers = useAppSelector(selectPrinters);
  const [editedPrinter, setEditedPrinter] = useState<PrinterSettings | null>(
    null,
  );
  const hasPrinters = printers.length > 0;
  const addButton = (
    <Button
      size="large"
      icon="add"
      label="Add printer"
      onPress={() => setEditedPrinter(createPrinter())}
    />
  );
  return (
    <>
      <Screen
        title="Printers"
        subtitle="Each device has its own list"
        onBack={onBack}
        scroll={hasPrinters}
        mainAction={hasPrinters && addButton}>
        {hasPrinters ? (
          <ListGroup>
            {printers.map(printer => (
              <ListRow
                key={printer.id}
                title={printer.name}
                detail={describePrinter(printer)}
                leading={<IconTile icon="print" size={40} />}
                onPress={() => setEditedPrinter(printer)}
              />
            ))}
          </ListGroup>
        ) : (
          <EmptyState
            picture={<IconTile icon="print-outline" size={72} />}
            title="No printers yet"
            message="Add an ESC/POS printer on the store’s network. It prints receipts and kitchen tickets even without internet.">
            {addButton}
          </EmptyState>
        )}
        {hasPrinters &&
          printers.every(({kitchenTickets}) => kitchenTickets === 'never') && (
            <Notice
              tone="warning"
              title="No printer prints kitchen tickets"
              message="While this device is offline, its orders won’t reach the kitchen."
            />
          )}
      </Screen>
      {editedPrinter && (
        <PrinterSheet
          printer={editedPrinter}
          isNew={!printers.some(({id}) => id === editedPrinter.id)}
          onClose={() => setEditedPrinter(null)}
        />
      )}
    </>
  );
}

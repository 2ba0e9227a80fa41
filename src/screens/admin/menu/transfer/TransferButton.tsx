import {Button, IconButton} from '../../../../components/Button';
import {IconTile} from '../../../../components/IconTile';
import {ListGroup, ListRow} from '../../../../components/ListRow';
import {useDialog} from '../../../../components/overlays/dialogs';
import {Sheet} from '../../../../components/overlays/Sheet';
import {trackSystemPicker} from '../../../../components/overlays/systemPickers';
import {showToast} from '../../../../components/overlays/toasts';
import {formatMenuCsv} from '../../../../domain/menu/transfer/exportMenu';
import {selectMenu} from '../../../../features/menu/transfer';
import {useAppSelector} from '../../../../hooks/redux';
import {useRunAction} from '../../../../hooks/useAsyncAction';
import {useBusinessDate} from '../../../../hooks/useBusinessDate';
import {useCurrency} from '../../../../hooks/useCurrency';
import {useIsMedium} from '../../../../hooks/useIsWide';
import {useRuntime} from '../../../../hooks/useRuntime';
import {ImportSheet} from './ImportSheet';

const TITLE = 'Import or export';

export function TransferButton() {
  const showDialog = useDialog();
  const HeaderButton = useIsMedium() ? Button : IconButton;

  async function openSheet(): Promise<void> {
    const startsImport = await showDialog<boolean>(close => (
      <TransferSheet onImport={() => close(true)} onClose={() => close()} />
    ));
    if (startsImport) {
      showDialog(close => <ImportSheet onClose={close} />);
    }
  }

  return (
    <HeaderButton
      variant="secondary"
      icon="document-text-outline"
      label={TITLE}
      onPress={openSheet}
    />
  );
}

function TransferSheet({
  onImport,
  onClose,
}: {
  onImport(): void;
  onClose(): void;
}) {
  const {files} = useRuntime().platform;
  const menu = useAppSelector(selectMenu);
  const currency = useCurrency();
  const businessDate = useBusinessDate();
  const runAction = useRunAction('The menu was not exported');

  async function exportMenu(): Promise<void> {
    const name = `menu-${businessDate}.csv`;
    const text = formatMenuCsv(menu, currency);
    const isSaved = await trackSystemPicker(
      files.saveTextFile({name, text, mimeType: 'text/csv'}),
    );
    if (isSaved) {
      showToast({tone: 'success', title: 'Menu exported', message: name});
      onClose();
    }
  }

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="download-outline" size={40} />}
          title="Import a menu"
          detail="From Square, Loyverse or a spreadsheet"
          onPress={onImport}
        />
        <ListRow
          leading={<IconTile icon="share-outline" size={40} />}
          title="Export this menu"
          detail="A CSV file to edit and import again"
          onPress={() => runAction(exportMenu)}
        />
      </ListGroup>
    </Sheet>
  );
}

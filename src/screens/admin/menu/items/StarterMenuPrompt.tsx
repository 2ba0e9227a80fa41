import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {Illustration} from '../../../../components/illustrations/Illustration';
import {useDialog} from '../../../../components/overlays/dialogs';
import {loadStarterMenu} from '../../../../features/menu/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {ImportSheet} from '../transfer/ImportSheet';

export function StarterMenuPrompt({onAddItem}: {onAddItem(): void}) {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const {isRunning, runAction} = useAsyncAction(
    'The starter menu was not added',
  );

  function openImport(): void {
    showDialog(close => <ImportSheet onClose={close} />);
  }

  return (
    <EmptyState
      picture={<Illustration name="dozen" size={112} />}
      title="Your menu is empty"
      message="Start from the chain’s 40 items and its dough recipes, then change anything.">
      <Button
        size="large"
        label="Load the starter menu"
        busy={isRunning}
        onPress={() => runAction(() => dispatch(loadStarterMenu()))}
      />
      <Button
        size="large"
        variant="tinted"
        label="Import from a file"
        onPress={openImport}
      />
      <Button
        variant="plain"
        icon="add"
        label="Add your own item"
        onPress={onAddItem}
      />
    </EmptyState>
  );
}

import {Button} from '../../../../components/Button';
import {EmptyState} from '../../../../components/EmptyState';
import {Illustration} from '../../../../components/illustrations/Illustration';
import {loadStarterMenu} from '../../../../features/menu/thunks';
import {useAppDispatch} from '../../../../hooks/redux';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';

export function StarterMenuPrompt({onAddItem}: {onAddItem(): void}) {
  const dispatch = useAppDispatch();
  const {isRunning, runAction} = useAsyncAction(
    'The starter menu was not added',
  );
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
        variant="plain"
        icon="add"
        label="Add your own item"
        onPress={onAddItem}
      />
    </EmptyState>
  );
}

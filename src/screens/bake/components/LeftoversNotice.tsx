import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {LeftoversSheet} from '../../../components/stock/LeftoversSheet';
import {addDays} from '../../../domain/time';
import {selectLeftoverQty} from '../../../features/stock/leftoverSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';

export function LeftoversNotice() {
  const yesterday = addDays(useBusinessDate(), -1);
  const leftoverQty = useAppSelector(state =>
    selectLeftoverQty(state, yesterday),
  );
  const showDialog = useDialog();

  function openSheet(): void {
    showDialog(close => (
      <LeftoversSheet
        title="Yesterday’s leftovers"
        businessDate={yesterday}
        onClose={close}
      />
    ));
  }

  return (
    leftoverQty > 0 && (
      <Notice
        tone="primary"
        icon="moon-outline"
        title={`${leftoverQty} left from yesterday`}
        message="Carry them over or log them as waste."
        action={
          <Button
            label="Review"
            accessibilityLabel="Review leftovers"
            onPress={openSheet}
          />
        }
      />
    )
  );
}

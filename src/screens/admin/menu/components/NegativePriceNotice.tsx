import {Notice} from '../../../../components/Notice';
import {listItemsBelowZero} from '../../../../domain/menu/lowestPrice';
import {summarizeNames} from '../../../../domain/names';
import {
  selectActiveItems,
  selectModifierGroups,
} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';

/** An item's price, an option's price or an import can each cause this, so no single form checks it. */
export function NegativePriceNotice() {
  const items = listItemsBelowZero(
    useAppSelector(selectActiveItems),
    useAppSelector(selectModifierGroups),
  );
  return (
    items.length > 0 && (
      <Notice
        tone="warning"
        title="Some choices take a price below zero"
        message={`The register won’t sell those combinations. Check ${summarizeNames(items)}.`}
      />
    )
  );
}

import {Notice} from '../../../components/Notice';
import {useStockWarning} from '../useStockWarning';

export function StockNotice() {
  const warning = useStockWarning();
  return warning ? (
    <Notice tone="warning" title="Check the stock" message={warning} />
  ) : null;
}

import {useCallback, useState} from 'react';
import {ScrollColumn} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ServerDataView} from '../../../components/ServerDataView';
import {Text} from '../../../components/Text';
import {getPeriod, type PeriodKind} from '../../../domain/reports/periods';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useServerData} from '../../../hooks/useServerData';
import type {ApiClient} from '../../../services/ApiClient';
import {isRefusal} from '../../../services/errors';
import {fetchStoreSales} from '../../../services/storesApi';
import {PeriodControls} from '../../reports/components/PeriodControls';
import {NetSalesCards} from './NetSalesCards';
import {StoreCards} from './StoreCards';

interface StoreComparisonProps {
  grant: string;
  /** Must keep its identity between renders. */
  onGrantExpired(): void;
}

export function StoreComparison({grant, onGrantExpired}: StoreComparisonProps) {
  const today = useBusinessDate();
  const [kind, setKind] = useState<PeriodKind>('day');
  const [date, setDate] = useState(today);
  const period = getPeriod(kind, date);
  const {startDate, endDate} = period;
  const salesState = useServerData(
    useCallback(
      (api: ApiClient) =>
        fetchStoreSales(api, {grant, startDate, endDate}).catch(error => {
          if (isRefusal(error, 403)) {
            onGrantExpired();
          }
          throw error;
        }),
      [grant, startDate, endDate, onGrantExpired],
    ),
  );

  return (
    <>
      <PeriodControls
        period={period}
        date={date}
        onChangeKind={setKind}
        onChangeDate={setDate}
      />
      <ServerDataView state={salesState} subject="your stores">
        {storeSales => (
          <ScrollColumn gap="md">
            {storeSales.length > 1 ? (
              <NetSalesCards storeSales={storeSales} />
            ) : (
              <Notice
                tone="primary"
                title="Nothing to compare yet"
                message="Each store that this account manages appears here."
              />
            )}
            <StoreCards storeSales={storeSales} />
            <Text variant="caption" color="textMuted">
              Each store counts the sales that it has synced, by its own
              business days. To work in another store, sign this device out and
              choose that store when you sign in.
            </Text>
          </ScrollColumn>
        )}
      </ServerDataView>
    </>
  );
}

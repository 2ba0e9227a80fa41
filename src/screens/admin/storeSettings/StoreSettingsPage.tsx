import moment from 'moment-timezone';
import type {ComponentType, PropsWithChildren} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {CURRENCIES} from '../../../domain/currencies';
import {SHORT_WEEKDAY_NAMES} from '../../../domain/dateLabels';
import {mergeFields} from '../../../domain/edits';
import {formatTimeOfDay} from '../../../domain/openingHours';
import {formatTaxRate} from '../../../domain/tax';
import {formatMinutes} from '../../../domain/time';
import {formatTimeZone} from '../../../domain/timeZones';
import {updateRecord} from '../../../features/records/thunks';
import {selectStore} from '../../../features/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {PageColumns} from '../PageColumns';
import {
  OpeningHoursSheet,
  OrderSettingsSheet,
  type SettingsSheetProps,
  StoreDetailsSheet,
} from './settingsSheets';

export function StoreSettingsPage({onBack}: AdminPageProps) {
  const store = useAppSelector(selectStore);

  return (
    <Screen
      scroll
      title="Store settings"
      subtitle="Shared by every device in the store"
      onBack={onBack}>
      <PageColumns>
        <>
          <SettingsCard title="Store" SettingsSheet={StoreDetailsSheet}>
            <ValueRow label="Name" value={store.name} />
            <ValueRow
              label="Tax rate"
              value={formatTaxRate(store.taxRatePct)}
            />
            <ValueRow
              label="Currency"
              value={CURRENCIES[store.currency].name}
            />
            <ValueRow
              label="Time zone"
              value={formatTimeZone(store.timeZone)}
            />
            {store.createdAt && (
              <ValueRow
                label="Set up on"
                value={moment
                  .tz(store.createdAt, store.timeZone)
                  .format('MMM D, YYYY')}
              />
            )}
          </SettingsCard>
          <SettingsCard title="Orders" SettingsSheet={OrderSettingsSheet}>
            <ValueRow
              label="Late after"
              value={formatMinutes(store.lateThresholdMin)}
            />
            <ValueRow
              label="New day starts at"
              value={formatTimeOfDay(`${store.dayStartHour}:00`)}
            />
            <ValueRow
              label="Scheduled orders show"
              value={
                store.scheduledLeadMin > 0
                  ? `${formatMinutes(store.scheduledLeadMin)} ahead`
                  : 'When due'
              }
            />
            <ValueRow
              label="Nothing to prepare"
              value={
                store.autoCompleteOrders
                  ? 'Completes at once'
                  : 'Goes to the board'
              }
            />
          </SettingsCard>
        </>
        <SettingsCard title="Opening hours" SettingsSheet={OpeningHoursSheet}>
          {store.openingHours.map(({isOpen, opensAt, closesAt}, dayIndex) => (
            <ValueRow
              key={dayIndex}
              label={SHORT_WEEKDAY_NAMES[dayIndex]}
              value={
                isOpen
                  ? `${formatTimeOfDay(opensAt)} – ${formatTimeOfDay(closesAt)}`
                  : 'Closed'
              }
            />
          ))}
        </SettingsCard>
      </PageColumns>
    </Screen>
  );
}

interface SettingsCardProps {
  title: string;
  SettingsSheet: ComponentType<SettingsSheetProps>;
}

function SettingsCard({
  title,
  SettingsSheet,
  children,
}: PropsWithChildren<SettingsCardProps>) {
  const showDialog = useDialog();
  const dispatch = useAppDispatch();
  const store = useAppSelector(selectStore);

  function editSettings(): void {
    showDialog(close => (
      <SettingsSheet
        store={store}
        onSubmit={settings =>
          dispatch(
            updateRecord('store', store.id, latest =>
              mergeFields(latest, store, settings),
            ),
          )
        }
        onClose={close}
      />
    ));
  }

  return (
    <Card>
      <Row>
        <Text fill role="heading" variant="heading">
          {title}
        </Text>
        <Button
          variant="tinted"
          label="Edit"
          accessibilityLabel={`Edit ${title.toLowerCase()}`}
          onPress={editSettings}
        />
      </Row>
      {children}
    </Card>
  );
}

import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {selectRecord} from '../../../features/records/selectors';
import {selectStore} from '../../../features/session/selectors';
import {
  dismissRejectedChange,
  retryRejectedChange,
} from '../../../features/syncStatus/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import type {QueueEntry} from '../../../sync/ChangeQueue';
import {describeRecord} from '../describeRecord';

export function RejectedChangeCard({
  entry: {change, rejectionReason},
}: {
  entry: QueueEntry;
}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const requestApproval = useManagerApproval();
  const runAction = useRunAction('Nothing was changed');
  const {currency, timeZone} = useAppSelector(selectStore);
  const author = useAppSelector(state =>
    selectRecord(state, 'staffMember', change.staffId),
  );
  const description = describeRecord(change, currency);

  async function retryChange(): Promise<void> {
    const managerId = await requestApproval(`Send again: ${description}`);
    if (managerId) {
      await dispatch(retryRejectedChange(change.id, managerId));
    }
  }

  async function dismissChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Dismiss this change?',
      message: `${description} will not be sent to the server. This can’t be undone.`,
      confirmLabel: 'Dismiss change',
      isDestructive: true,
    });
    if (isConfirmed && (await requestApproval(`Dismiss: ${description}`))) {
      await dispatch(dismissRejectedChange(change.id));
    }
  }

  return (
    <Card justify="space-between" style={styles.card}>
      <Column gap="xxs">
        <Text variant="heading">{description}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            author?.displayName,
            formatDateTime(change.timestamp, timeZone),
          )}
        </Text>
      </Column>
      <Notice tone="danger" title={rejectionReason ?? ''} />
      <Row>
        <Button
          fill
          variant="secondary"
          label="Dismiss"
          onPress={() => runAction(dismissChange)}
        />
        <Button
          fill
          label="Send again"
          onPress={() => runAction(retryChange)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});

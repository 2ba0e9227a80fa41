import {Badge} from '../../../components/Badge';
import {Row} from '../../../components/layout';
import {formatAllergy} from '../../../domain/orders/labels';
import type {Order} from '../../../domain/types';
import {useFormatTimestamp} from '../useFormatTimestamp';

/** What the kitchen must not miss: allergies, a missing payment and a due time. */
export function OrderBadges({order}: {order: Order}) {
  const isUnpaid = order.state === 'open';
  if (!isUnpaid && order.dueAt === null && order.allergies.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {order.allergies.map(allergen => (
        <Badge
          key={allergen}
          tone="danger"
          icon="warning"
          label={formatAllergy(allergen)}
        />
      ))}
      {isUnpaid && <Badge tone="warning" icon="wallet" label="Unpaid" />}
      {order.dueAt !== null && <DueBadge dueAt={order.dueAt} />}
    </Row>
  );
}

function DueBadge({dueAt}: {dueAt: string}) {
  const formatTimestamp = useFormatTimestamp();
  return (
    <Badge
      tone="primary"
      icon="calendar"
      label={`Due ${formatTimestamp(dueAt)}`}
    />
  );
}

import {formatAllergy} from '../../domain/orders/labels';
import type {Order} from '../../domain/types';
import {useFormatTimestamp} from '../../hooks/useFormatTimestamp';
import {Badge} from '../Badge';
import {Row} from '../layout';

interface OrderBadgesProps extends Pick<Order, 'allergies' | 'dueAt'> {
  isUnpaid?: boolean;
}

/** What the kitchen must not miss: allergies, a missing payment and a due time. */
export function OrderBadges({allergies, dueAt, isUnpaid}: OrderBadgesProps) {
  if (!isUnpaid && dueAt === null && allergies.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {allergies.map(allergen => (
        <Badge
          key={allergen}
          tone="danger"
          icon="warning"
          label={formatAllergy(allergen)}
        />
      ))}
      {isUnpaid && <Badge tone="warning" icon="wallet" label="Unpaid" />}
      {dueAt !== null && <DueBadge dueAt={dueAt} />}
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

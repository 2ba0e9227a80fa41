import {Card} from '../../../components/Card';
import {Column, Divider} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney, formatSignedMoney} from '../../../domain/money';
import {describeVariance} from '../../../domain/shifts/cashCount';
import {selectDevice} from '../../../features/session/selectors';
import type {Drawer} from '../../../features/shifts/drawerSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {useStaffName} from '../../../hooks/useStaffName';
import {useTheme} from '../../../theme/ThemeProvider';
import {type Tone, tones} from '../../../theme/tokens';
import {MovementList} from './MovementList';

export function getVarianceTone(varianceCents: number): Tone {
  if (varianceCents === 0) {
    return 'success';
  }
  return varianceCents > 0 ? 'warning' : 'danger';
}

interface DrawerResultProps {
  drawer: Drawer;
  varianceCents: number;
}

export function DrawerResult({
  drawer: {session, summary, movements},
  varianceCents,
}: DrawerResultProps) {
  const {colors} = useTheme();
  const currency = useCurrency();
  const device = useAppSelector(selectDevice);
  const closerName = useStaffName(session.closedById);
  const {text, tint} = tones[getVarianceTone(varianceCents)];
  const changeCentsByLabel = {
    'Cash sales': summary.salesCents,
    'Cash tips': summary.tipCents,
    'Refunds and corrections': -summary.refundCents,
    'Paid in': summary.paidInCents,
    'Paid out': -summary.paidOutCents,
  };
  return (
    <>
      <Card
        gap="xxs"
        aria-live="polite"
        style={{backgroundColor: colors[tint], borderColor: colors[tint]}}>
        <Text variant="statValue" color={text} align="center" tabular>
          {describeVariance(varianceCents, currency)}
        </Text>
        <Text
          variant="caption"
          color={text}
          align="center">{`Counted by ${closerName}`}</Text>
      </Card>
      <Column gap="md">
        <ValueRow
          label="Opening float"
          value={formatMoney(summary.floatCents, currency)}
          emphasis="muted"
        />
        {Object.entries(changeCentsByLabel).map(([label, cents]) => (
          <ValueRow
            key={label}
            label={label}
            value={formatSignedMoney(cents, currency)}
            emphasis="muted"
          />
        ))}
        <Divider />
        <ValueRow
          label="Cash expected"
          value={formatMoney(summary.expectedCents, currency)}
        />
        <ValueRow
          label="Cash counted"
          value={formatMoney(summary.expectedCents + varianceCents, currency)}
        />
      </Column>
      {session.deviceId !== device.id && (
        <Text variant="caption" color="textMuted">
          If that device has sales waiting to sync, these figures update when it
          does.
        </Text>
      )}
      <MovementList movements={movements} />
    </>
  );
}

import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/forecast/FigureRow';
import {Column, Divider, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {formatPieces} from '../../../domain/forecast/labels';
import type {MixRow} from '../../../domain/forecast/mixSheet';
import {formatQty} from '../../../domain/text';
import {formatTime} from '../../../domain/time';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';

function MixByBadge({mixBy}: Pick<MixRow, 'mixBy'>) {
  const time = formatTime(mixBy, useAppSelector(selectStore).timeZone);
  const isLate = useClockValue(now => now > mixBy);
  return (
    <Badge
      icon="time-outline"
      tone={isLate ? 'warning' : 'primary'}
      label={isLate ? `Was due ${time}` : `Mix by ${time}`}
    />
  );
}

interface MixCardProps {
  row: MixRow;
  onMix(row: MixRow): void;
}

export function MixCard({row, onMix}: MixCardProps) {
  const {recipe, toMixQty} = row;
  return (
    <Card style={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="heading" numberOfLines={2}>
          {recipe.name}
        </Text>
        {toMixQty > 0 ? (
          <MixByBadge mixBy={row.mixBy} />
        ) : (
          <Badge tone="success" label="Covered" />
        )}
      </Row>
      <FigureRow
        subject={recipe.name}
        figures={{
          [row.hasForecast ? 'Forecast' : 'Par']: formatQty(row.walkInQty),
          Ordered: formatQty(row.scheduledQty),
          'Spare dough': formatQty(row.spareQty),
        }}
      />
      {toMixQty > 0 && (
        <>
          <Divider />
          <Row>
            <Column fill gap="xxs">
              <Text variant="title">{`${row.flourG / 1000} kg flour`}</Text>
              <Text variant="caption" color="textMuted">
                {`${formatPieces(toMixQty)} to mix`}
              </Text>
            </Column>
            <Button
              variant="tinted"
              label="Mix batch"
              accessibilityLabel={`Mix ${recipe.name}`}
              onPress={() => onMix(row)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});

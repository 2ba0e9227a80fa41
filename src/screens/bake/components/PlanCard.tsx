import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {
  FIGURE_LABELS,
  FIGURE_NAMES,
  PlanFigure,
  type PlanRowProps,
  ProductLevel,
  ScheduledDemandBadge,
  StartControl,
} from './planRowParts';

export const PlanCard = memo(
  ({row, scheduledDemand, onStart, onCount}: PlanRowProps) => {
    return (
      <Card padding="md" gap="sm" style={styles.grow}>
        <Row gap="sm">
          <ItemPicture itemId={row.item.id} size={40} />
          <ProductLevel row={row} />
          <IconButton
            variant="plain"
            icon="clipboard-outline"
            label={`Count ${row.item.name}`}
            onPress={() => onCount(row.item)}
          />
          <StartControl row={row} onStart={onStart} />
        </Row>
        <Row gap="xs" align="stretch" justify="space-around">
          {FIGURE_NAMES.map(name => (
            <Column key={name} align="center">
              <Column justify="center" style={styles.grow}>
                <PlanFigure row={row} name={name} />
              </Column>
              <Text aria-hidden variant="caption" color="textMuted">
                {FIGURE_LABELS[name]}
              </Text>
            </Column>
          ))}
        </Row>
        <ScheduledDemandBadge scheduledDemand={scheduledDemand} />
      </Card>
    );
  },
);

const styles = StyleSheet.create({grow: {flexGrow: 1}});

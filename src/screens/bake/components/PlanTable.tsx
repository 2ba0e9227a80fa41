import {memo} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Divider, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {sizes, spacing} from '../../../theme/tokens';
import {useScheduledDemand} from '../useScheduledDemand';
import {
  CountButton,
  FIGURE_LABELS,
  FIGURE_NAMES,
  PLAN_WINDOW_PROPS,
  PlanFigure,
  type PlanProps,
  type PlanRowProps,
  ProductLevel,
  ScheduledDemand,
  StartControl,
} from './planRowParts';

const PICTURE_MIN_WINDOW_WIDTH = 1150;

export const PlanTable = memo(({rows, ...actions}: PlanProps) => {
  const describeDemand = useScheduledDemand();
  return (
    <Card fill gap="none" padding="none">
      <Row gap="xs" style={styles.header}>
        <Text fill variant="label" color="textMuted">
          Product
        </Text>
        {FIGURE_NAMES.map(name => (
          <Text
            key={name}
            variant="label"
            color="textMuted"
            align="right"
            style={columnStyles[name]}>
            {FIGURE_LABELS[name]}
          </Text>
        ))}
        <Column style={styles.action} />
      </Row>
      <FlatList
        data={rows}
        keyExtractor={row => row.item.id}
        renderItem={({item: row}) => (
          <PlanTableRow
            row={row}
            scheduledDemand={describeDemand(row.item.id)}
            {...actions}
          />
        )}
        contentContainerStyle={styles.body}
        {...PLAN_WINDOW_PROPS}
      />
    </Card>
  );
});

const PlanTableRow = memo(
  ({row, scheduledDemand, onStart, onCount}: PlanRowProps) => {
    const hasPicture = useWindowDimensions().width >= PICTURE_MIN_WINDOW_WIDTH;
    return (
      <>
        <Divider />
        <Row gap="xs" style={styles.row}>
          <Row fill>
            {hasPicture && <ItemPicture itemId={row.item.id} size={44} />}
            <ProductLevel row={row}>
              <ScheduledDemand scheduledDemand={scheduledDemand} />
            </ProductLevel>
          </Row>
          {FIGURE_NAMES.map(name =>
            name === 'onHand' ? (
              <CountButton
                key={name}
                row={row}
                onCount={onCount}
                style={[styles.cell, columnStyles[name]]}>
                <Icon name="create-outline" size={16} color="textMuted" />
                <PlanFigure row={row} name={name} />
              </CountButton>
            ) : (
              <Row key={name} style={[styles.cell, columnStyles[name]]}>
                <PlanFigure row={row} name={name} />
              </Row>
            ),
          )}
          <Column align="flex-end" style={styles.action}>
            <StartControl row={row} onStart={onStart} />
          </Column>
        </Row>
      </>
    );
  },
);

const columnStyles = StyleSheet.create({
  par: {width: '7%'},
  onHand: {width: '12%', minWidth: 76},
  plannedQty: {width: '12%', minWidth: 70},
  bakedQty: {width: '9%', minWidth: 54},
  toBakeQty: {width: '11%', minWidth: 66},
});

const styles = StyleSheet.create({
  header: {padding: spacing.lg},
  body: {paddingHorizontal: spacing.lg},
  row: {paddingVertical: spacing.md},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: sizes.minTouchTarget,
  },
  action: {width: 88},
});

import type {PropsWithChildren} from 'react';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {
  type BakePlanRow,
  getParFraction,
} from '../../../domain/production/bakePlan';
import {preventBreaksAfterNumbers} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';

export interface PlanActions {
  onStart(item: MenuItem): void;
  onCount(item: MenuItem): void;
}

export interface PlanProps extends PlanActions {
  rows: BakePlanRow[];
}

export const PLAN_WINDOW_PROPS = {initialNumToRender: 12, windowSize: 5};

export interface PlanRowProps extends PlanActions {
  row: BakePlanRow;
  /** What scheduled orders need, or '' if they need nothing. */
  scheduledDemand: string;
}

export const FIGURE_LABELS = {
  par: 'Par',
  onHand: 'On hand',
  plannedQty: 'Planned',
  bakedQty: 'Baked',
  toBakeQty: 'To bake',
};
type FigureName = keyof typeof FIGURE_LABELS;
export const FIGURE_NAMES = Object.keys(FIGURE_LABELS) as FigureName[];

const FIGURE_VARIANTS = {
  par: 'body',
  onHand: 'bodyStrong',
  plannedQty: 'body',
  bakedQty: 'body',
  toBakeQty: 'title',
} as const;

export function PlanFigure({row, name}: {row: BakePlanRow; name: FigureName}) {
  const value = row[name];
  const variant = FIGURE_VARIANTS[name];
  const color = name === 'toBakeQty' ? 'primaryText' : 'text';
  return (
    <Text
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      aria-label={`${row.item.name}: ${FIGURE_LABELS[name]} ${value}`}
      variant={variant}
      color={value === 0 ? 'textMuted' : color}>
      {value === 0 && variant === 'body' ? '–' : value}
    </Text>
  );
}

/** Makes the on-hand figure in `children` open the product's count. */
export function CountButton({
  row,
  onCount,
  ...props
}: Pick<PlanRowProps, 'row' | 'onCount'> &
  Pick<TouchableProps, 'style' | 'children'>) {
  return (
    <Touchable
      label={`Count ${row.item.name}`}
      accessibilityHint={`${row.onHand} on hand`}
      onPress={() => onCount(row.item)}
      {...props}
    />
  );
}

export function ProductLevel({
  row,
  children,
}: PropsWithChildren<{row: BakePlanRow}>) {
  return (
    <Column fill gap="xs">
      <Row gap="xs" wrap>
        <Text variant="bodyStrong" numberOfLines={2}>
          {row.item.name}
        </Text>
        {row.isLow && (
          <Badge tone="warning" label={row.onHand === 0 ? 'Out' : 'Low'} />
        )}
      </Row>
      {row.par > 0 && (
        <ProgressBar
          label={`${row.item.name} on hand, of par`}
          fraction={getParFraction(row)}
          color={row.isLow ? 'warning' : 'primary'}
        />
      )}
      {children}
    </Column>
  );
}

export function StartControl({
  row,
  onStart,
}: Pick<PlanRowProps, 'row' | 'onStart'>) {
  if (row.par === 0) {
    return <Badge label="No par" />;
  }
  if (row.toBakeQty === 0 && row.plannedQty > row.runningQty) {
    return <Badge tone="primary" label="Planned" />;
  }
  return row.toBakeQty > 0 ? (
    <Button
      variant="tinted"
      label="Start"
      accessibilityLabel={`Start ${row.item.name}`}
      onPress={() => onStart(row.item)}
    />
  ) : (
    <Badge tone="success" label="Covered" />
  );
}

export function ScheduledDemand({
  scheduledDemand,
}: Pick<PlanRowProps, 'scheduledDemand'>) {
  return scheduledDemand ? (
    <Text variant="caption" color="primaryText">
      Ordered ahead: {preventBreaksAfterNumbers(scheduledDemand)}
    </Text>
  ) : null;
}

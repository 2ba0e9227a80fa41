import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {
  CountButton,
  FIGURE_LABELS,
  FIGURE_NAMES,
  PlanFigure,
  type PlanRowProps,
  ProductLevel,
  ScheduledDemand,
  StartControl,
} from './planRowParts';

/** Five labels share a phone's width. */
const MAX_LABEL_FONT_SCALE = 1.1;

export const PlanCard = memo(
  ({row, scheduledDemand, onStart, onCount}: PlanRowProps) => {
    const styles = useStyles();
    return (
      <Card padding="md" gap="sm" style={styles.grow}>
        <Row gap="sm">
          <ItemPicture itemId={row.item.id} size={40} />
          <ProductLevel row={row} />
          <StartControl row={row} onStart={onStart} />
        </Row>
        <Row gap="none" align="stretch">
          {FIGURE_NAMES.map(name => {
            const content = (
              <>
                <Row justify="center" style={styles.grow}>
                  <PlanFigure row={row} name={name} />
                </Row>
                <Text
                  aria-hidden
                  variant="caption"
                  color="textMuted"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                  {FIGURE_LABELS[name]}
                </Text>
              </>
            );
            return name === 'onHand' ? (
              <CountButton
                key={name}
                row={row}
                onCount={onCount}
                style={[styles.cell, columnStyles[name], styles.countButton]}>
                {content}
              </CountButton>
            ) : (
              <Column key={name} style={[styles.cell, columnStyles[name]]}>
                {content}
              </Column>
            );
          })}
        </Row>
        <ScheduledDemand scheduledDemand={scheduledDemand} />
      </Card>
    );
  },
);

const columnStyles = StyleSheet.create({
  par: {flex: 4},
  onHand: {flex: 6},
  plannedQty: {flex: 6},
  bakedQty: {flex: 4},
  toBakeQty: {flex: 6},
});

const useStyles = createThemedStyles(colors => ({
  grow: {flexGrow: 1},
  cell: {paddingVertical: spacing.xs},
  countButton: {
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));

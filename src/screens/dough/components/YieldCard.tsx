import {Illustration} from '../../../components/illustrations/Illustration';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {
  calculateExpectedPieces,
  formatWeight,
  scaleIngredients,
} from '../../../domain/production/recipe';
import {formatCount, joinDetails} from '../../../domain/text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import type {ScaledFormulaProps} from './WeightTable';

export function YieldCard({formula, flourG}: ScaledFormulaProps) {
  const styles = useStyles();
  const doughMg = sumBy(
    scaleIngredients(formula, flourG ?? 0),
    ({weightMg}) => weightMg,
  );
  return (
    <Row accessible aria-live="polite" style={styles.card}>
      <Illustration name="bagel-plain" size={48} />
      <Column fill>
        <Text variant="statValue" color="primaryText">
          {flourG === null
            ? '–'
            : formatCount(calculateExpectedPieces(formula, flourG), 'piece')}
        </Text>
        <Text variant="caption" color="primaryText">
          {joinDetails(
            doughMg > 0 && `${formatWeight(doughMg)} of dough`,
            `${formula.pieceWeightG} g each`,
          )}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));

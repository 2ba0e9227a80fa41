import {useWatch} from 'react-hook-form';
import {Column, Grid} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {
  calculateExpectedPieces,
  calculateHydrationPct,
} from '../../../domain/production/recipe';
import {pieceWeightSchema} from '../../../domain/production/recipeSchema';
import {formatCount} from '../../../domain/text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {type RecipeControlProps, useParsedIngredients} from './recipeForm';

const REFERENCE_FLOUR_KG = 10;

export function RecipeSummary({control}: RecipeControlProps) {
  const ingredients = useParsedIngredients(control);
  const pieceWeightG = pieceWeightSchema.safeParse(
    useWatch({control, name: 'pieceWeightG'}),
  ).data;
  const pieceCount =
    pieceWeightG &&
    calculateExpectedPieces(
      {ingredients, pieceWeightG},
      REFERENCE_FLOUR_KG * 1000,
    );
  return (
    <Grid columnCount={2}>
      <SummaryTile
        label="Hydration"
        value={`${calculateHydrationPct(ingredients)}%`}
      />
      <SummaryTile
        label={`Per ${REFERENCE_FLOUR_KG} kg of flour`}
        value={
          pieceCount === undefined ? '–' : formatCount(pieceCount, 'piece')
        }
      />
    </Grid>
  );
}

function SummaryTile({label, value}: {label: string; value: string}) {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.tile}>
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        color="primaryText">
        {value}
      </Text>
      <Text variant="caption" color="primaryText">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
}));

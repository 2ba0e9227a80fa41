import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Divider, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {
  formatWeight,
  scaleIngredients,
} from '../../../domain/production/recipe';
import type {Formula} from '../../../domain/types';
import {spacing} from '../../../theme/tokens';

export interface ScaledFormulaProps {
  formula: Formula;
  /** Null while the typed amount is invalid. The layout stays, so that a sheet does not resize. */
  flourG: number | null;
}

export function WeightTable({formula, flourG}: ScaledFormulaProps) {
  return (
    <Column>
      {scaleIngredients(formula, flourG ?? 0).map(
        ({name, bakersPct, weightMg}) => {
          const weight = flourG === null ? '–' : formatWeight(weightMg);
          return (
            <Fragment key={name}>
              <Divider />
              <Row
                accessible
                role="group"
                aria-label={`${name} ${weight}`}
                style={styles.row}>
                <Row fill gap="sm">
                  <Text variant="heading" style={styles.name}>
                    {name}
                  </Text>
                  <Text variant="caption" color="textMuted">
                    {Number(bakersPct)}%
                  </Text>
                </Row>
                <Text variant="statValue" tabular>
                  {weight}
                </Text>
              </Row>
            </Fragment>
          );
        },
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, paddingVertical: spacing.xs},
  name: {flexShrink: 1},
});

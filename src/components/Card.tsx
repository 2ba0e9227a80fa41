import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {mapValues} from '../domain/collections';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing, type SpacingName} from '../theme/tokens';
import {Column} from './layout';

interface CardProps extends ComponentProps<typeof Column> {
  padding?: SpacingName;
}

export function Card({padding = 'lg', gap = 'md', style, ...props}: CardProps) {
  const styles = useCardStyles();
  return (
    <Column
      gap={gap}
      style={[styles.card, paddingStyles[padding], style]}
      {...props}
    />
  );
}

const paddingStyles = StyleSheet.create(
  mapValues(spacing, padding => ({padding})),
);

/** Also for controls that look like a card. */
export const useCardStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));

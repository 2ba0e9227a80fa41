import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';

/** A count at `inset` from its parent's top right corner. */
export function CountBubble({count, inset}: {count: number; inset: number}) {
  const styles = useStyles();
  return count > 0 ? (
    <Column
      align="center"
      justify="center"
      style={[styles.bubble, {top: inset, right: inset}]}>
      <Text variant="bodyStrong" color="onPrimary" tabular>
        {count}
      </Text>
    </Column>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    position: 'absolute',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));

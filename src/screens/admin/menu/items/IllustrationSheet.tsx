import {StyleSheet} from 'react-native';
import {useCardStyles} from '../../../../components/Card';
import {listChoices} from '../../../../components/choices';
import {Illustration} from '../../../../components/illustrations/Illustration';
import {Grid} from '../../../../components/layout';
import {Sheet} from '../../../../components/overlays/Sheet';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {ILLUSTRATION_LABELS} from '../../../../domain/menu/illustrations';
import type {IllustrationName} from '../../../../domain/types';
import {useIsMedium} from '../../../../hooks/useIsWide';
import {spacing} from '../../../../theme/tokens';

interface IllustrationSheetProps {
  selectedName: IllustrationName;
  onClose(pickedName?: IllustrationName): void;
}

export function IllustrationSheet({
  selectedName,
  onClose,
}: IllustrationSheetProps) {
  const cardStyles = useCardStyles();
  const isMedium = useIsMedium();
  return (
    <Sheet title="Choose a picture" width="wide" onClose={() => onClose()}>
      <Grid columnCount={isMedium ? 6 : 3} gap="sm">
        {listChoices(ILLUSTRATION_LABELS).map(({value, label}) => (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={value === selectedName}
            onPress={() => onClose(value)}
            style={[
              cardStyles.card,
              styles.tile,
              value === selectedName && cardStyles.selected,
            ]}>
            <Illustration name={value} size={64} />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});

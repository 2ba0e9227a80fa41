import {type DimensionValue, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A placeholder in the shape of content that is loading. */
export function Skeleton({height, width}: SkeletonProps) {
  const {colors} = useTheme();
  return (
    <View
      style={{
        height,
        width,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}

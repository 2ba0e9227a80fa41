import {Children, type ReactNode} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {mapValues, splitIntoChunks} from '../domain/collections';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing, type SpacingName} from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

/** Converts the layout props to a style that follows `baseStyle`. */
function buildViewProps(
  {gap = 'none', align, justify, fill, style, ...props}: StackProps,
  baseStyle?: ViewStyle,
): ViewProps {
  return {
    ...props,
    style: [
      baseStyle,
      gapStyles[gap],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      fill && styles.fill,
      style,
    ],
  };
}

export function Column(props: StackProps) {
  return <View {...buildViewProps(props)} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  ...props
}: StackProps & {wrap?: boolean}) {
  const baseStyle = wrap ? styles.wrappingRow : styles.row;
  return <View {...buildViewProps({gap, align, ...props}, baseStyle)} />;
}

interface GridProps {
  columnCount: number;
  gap?: SpacingName;
  /** Stretches the rows over the parent's spare height. */
  grow?: boolean;
  children: ReactNode;
}

/** Lays `children` out in equal columns. It renders them all, so use a list for long data. */
export function Grid({columnCount, gap = 'md', grow, children}: GridProps) {
  return (
    <Column gap={gap} style={grow && styles.grow}>
      {splitIntoChunks(Children.toArray(children), columnCount).map(
        (cells, rowIndex) => (
          <Row
            key={rowIndex}
            gap={gap}
            align="stretch"
            style={grow && styles.grow}>
            {Array.from({length: columnCount}, (_, columnIndex) => (
              <View key={columnIndex} style={styles.fill}>
                {cells[columnIndex]}
              </View>
            ))}
          </Row>
        ),
      )}
    </Column>
  );
}

/** A scrolling column whose controls respond to the first tap while the keyboard is open. */
export function ScrollColumn({
  gap = 'lg',
  contentContainerStyle,
  ...props
}: ScrollViewProps & {gap?: SpacingName}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      contentContainerStyle={[
        styles.grow,
        gapStyles[gap],
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={useDividerStyles().divider} />;
}

export function Spacer() {
  return <View style={styles.grow} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, gap => ({gap})));

const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  center: {alignItems: 'center'},
  'flex-end': {alignItems: 'flex-end'},
  stretch: {alignItems: 'stretch'},
});

const justifyStyles = StyleSheet.create({
  center: {justifyContent: 'center'},
  'flex-end': {justifyContent: 'flex-end'},
  'space-around': {justifyContent: 'space-around'},
  'space-between': {justifyContent: 'space-between'},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap'},
  fill: {flex: 1},
  grow: {flexGrow: 1},
});

const useDividerStyles = createThemedStyles(colors => ({
  divider: {height: 1, backgroundColor: colors.border},
}));

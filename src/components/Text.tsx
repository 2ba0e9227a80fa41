import {memo} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {mapValues} from '../domain/collections';
import {createThemedStyles} from '../theme/createThemedStyles';
import {type ColorName, type TextVariant, typography} from '../theme/tokens';

export const MAX_FONT_SCALE = 1.5;
/** Large type grows less than body text, as in the system's own text styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  statValue: 1.1,
  title: 1.2,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for money and timers. */
  tabular?: boolean;
  /** Takes the remaining space in its row. */
  fill?: boolean;
}

/** Memoized, as are the other leaves, because most of their props are primitives that rarely change. */
export const Text = memo(
  ({
    variant = 'body',
    color = 'text',
    align,
    tabular,
    fill,
    style,
    ...props
  }: TextProps) => {
    const colorStyles = useColorStyles();
    return (
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
        style={[
          styles[variant],
          colorStyles[color],
          align && styles[align],
          tabular && styles.tabular,
          fill && styles.fill,
          style,
        ]}
        {...props}
      />
    );
  },
);

/** Returns the props that limit `text` to `lineCount` lines. A single word shrinks, since it could only wrap mid-word. */
export function limitLines(text: string, lineCount: number): NativeTextProps {
  return text.includes(' ')
    ? {numberOfLines: lineCount}
    : {numberOfLines: 1, adjustsFontSizeToFit: true};
}

export function SectionLabel({children}: {children: string}) {
  return (
    <Text role="heading" variant="label" color="textMuted">
      {children}
    </Text>
  );
}

const useColorStyles = createThemedStyles(colors =>
  mapValues(colors, color => ({color})),
);

const styles = StyleSheet.create({
  ...typography,
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  tabular: {fontVariant: ['tabular-nums']},
  fill: {flex: 1},
});

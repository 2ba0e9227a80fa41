import {Children, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from './layout';

/** Puts each child in its own column, or stacks them. Unlike in a `Grid`, they keep their state when that changes. */
export function SplitColumns({
  isSplit,
  children,
}: PropsWithChildren<{isSplit: boolean}>) {
  return (
    <Column gap={isSplit ? 'xl' : 'lg'} style={isSplit && styles.row}>
      {Children.map(children, child => (
        <Column fill={isSplit} gap="lg">
          {child}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});

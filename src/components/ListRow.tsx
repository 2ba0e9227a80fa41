import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column, Divider} from './layout';
import {SectionLabel, Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a control. Unless it has another `role`, it also gets a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  onPress,
  ...controlProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.row}
      {...controlProps}>
      {content}
      {!controlProps.role && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  return (
    <Column gap="sm">
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card gap="none" style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  group: {paddingTop: spacing.xs, paddingBottom: spacing.xs},
});

import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {preventBreaksAfterNumbers} from '../domain/text';
import {spacing} from '../theme/tokens';
import {useCardStyles} from './Card';
import {Icon} from './Icon';
import {Column, Divider} from './layout';
import {SectionLabel, Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export const LIST_ROW_HEIGHT = 60;

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  detail?: string;
  /** True limits the text to two lines in all, for rows of one height. "detail" limits only that, to one. */
  truncate?: boolean | 'detail';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a control. Unless it has another `role`, it also gets a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  truncate,
  leading,
  trailing,
  onPress,
  ...controlProps
}: ListRowProps) {
  const lineCount = detail ? 1 : 2;
  const content = (
    <>
      {leading}
      <Column fill gap="xxs">
        <Text
          variant="bodyStrong"
          numberOfLines={truncate === true ? lineCount : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={truncate ? 1 : undefined}>
            {preventBreaksAfterNumbers(detail)}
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
  const cardStyles = useCardStyles();
  return (
    <Column gap="sm">
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Column style={[cardStyles.card, styles.group]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: LIST_ROW_HEIGHT,
    paddingVertical: spacing.sm,
  },
  group: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});

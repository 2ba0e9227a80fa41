import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {useCardStyles} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column, Divider, Row, Spacer} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {Section} from '../../../domain/permissions';
import {useIsWide} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';
import {useTheme} from '../../../theme/ThemeProvider';
import {spacing} from '../../../theme/tokens';
import {useTileLayout} from '../useTileLayout';

interface SectionTileProps {
  section: Section;
  icon: IconName;
  summary: string;
  badge?: BadgeProps | false;
  isPrimary?: boolean;
  /** Replaces `children` on a tile that has no room for them. */
  compactDetail?: ReactNode;
}

/** Opens `section`. `children` are detail rows, which a half-width tile on a phone omits. */
export function SectionTile({
  section,
  icon,
  summary,
  badge,
  isPrimary,
  compactDetail,
  children,
}: PropsWithChildren<SectionTileProps>) {
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const {colors} = useTheme();
  const isWide = useIsWide();
  const {hasDetails} = useTileLayout();
  return (
    <Touchable
      label={section}
      accessibilityHint={summary}
      onPress={() => navigation.navigate(section)}
      style={[
        cardStyles.card,
        styles.tile,
        isWide && styles.wideTile,
        isPrimary && {
          backgroundColor: colors.primary,
          borderColor: colors.primary,
        },
      ]}>
      <Row gap="xs" align="flex-start" justify="space-between">
        <IconTile icon={icon} size={isWide ? 56 : 44} />
        {badge && <Badge {...badge} />}
      </Row>
      <Column gap="xxs">
        <Text variant="title" color={isPrimary ? 'onPrimary' : 'text'}>
          {section}
        </Text>
        <Text color={isPrimary ? 'onPrimary' : 'textMuted'}>{summary}</Text>
      </Column>
      {!hasDetails && compactDetail}
      {hasDetails && (
        <>
          <Spacer />
          {Children.map(
            children,
            row =>
              row && (
                <>
                  {!isPrimary && <Divider />}
                  {row}
                </>
              ),
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  wideTile: {minHeight: 232, paddingHorizontal: 20, gap: spacing.sm},
});

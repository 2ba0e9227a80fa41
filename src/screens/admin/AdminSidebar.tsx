import {IconTile} from '../../components/IconTile';
import {Column} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SectionLabel, Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radii, sizes, spacing} from '../../theme/tokens';
import {ADMIN_GROUPS, ADMIN_PAGES, type AdminPageName} from './adminPages';

interface AdminSidebarProps {
  storeName: string;
  openPageName: AdminPageName;
  onSelect(pageName: AdminPageName): void;
}

/** Lists the pages without their summaries, so that all of them fit a tablet's height. */
export function AdminSidebar({
  storeName,
  openPageName,
  onSelect,
}: AdminSidebarProps) {
  const styles = useStyles();

  function renderRow(pageName: AdminPageName) {
    const {title, summary, icon} = ADMIN_PAGES[pageName];
    const isOpen = pageName === openPageName;
    return (
      <Touchable
        key={pageName}
        label={title}
        accessibilityHint={summary}
        onPress={() => onSelect(pageName)}
        style={[styles.row, isOpen && styles.openRow]}>
        <IconTile icon={icon} tone={isOpen ? 'primary' : 'neutral'} size={32} />
        <Text fill variant="bodyStrong" color={isOpen ? 'primaryText' : 'text'}>
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column style={styles.sidebar}>
      <Screen scroll title="Admin" subtitle={storeName}>
        {ADMIN_GROUPS.map(({title, pageNames}) => (
          <Column key={title}>
            <SectionLabel>{title}</SectionLabel>
            {pageNames.map(renderRow)}
          </Column>
        ))}
      </Screen>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  sidebar: {width: 264, borderRightWidth: 1, borderColor: colors.border},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minTouchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  openRow: {backgroundColor: colors.primaryTint},
}));

import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/layout';
import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radii, spacing} from '../../theme/tokens';
import {ADMIN_PAGES, type AdminPageName} from './adminPages';

const PAGE_NAMES = Object.keys(ADMIN_PAGES) as AdminPageName[];

/** A tablet shows the list beside the open page. A phone shows one of them at a time. */
export function AdminScreen({navigation, route}: ScreenProps<'Admin'>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const storeName = useAppSelector(state => selectStore(state).name);
  const openPageName = route.params?.page ?? (isWide ? PAGE_NAMES[0] : null);
  const OpenPage = openPageName && ADMIN_PAGES[openPageName].component;

  const renderRow = (page: AdminPageName) => (
    <ListRow
      key={page}
      role={isWide ? 'button' : undefined}
      leading={<IconTile icon={ADMIN_PAGES[page].icon} size={40} />}
      title={ADMIN_PAGES[page].title}
      detail={ADMIN_PAGES[page].summary}
      onPress={() =>
        isWide ? navigation.setParams({page}) : navigation.push('Admin', {page})
      }
    />
  );

  if (!OpenPage) {
    return (
      <Screen scroll title="Admin" subtitle={storeName}>
        <ListGroup>{PAGE_NAMES.map(renderRow)}</ListGroup>
      </Screen>
    );
  }
  return (
    <Row fill gap="none" align="stretch">
      {isWide && (
        <Column style={styles.sidebar}>
          <Screen scroll title="Admin" subtitle={storeName}>
            <Column gap="xs">
              {PAGE_NAMES.map(page => (
                <Column
                  key={page}
                  style={[
                    styles.sidebarRow,
                    page === openPageName && styles.openRow,
                  ]}>
                  {renderRow(page)}
                </Column>
              ))}
            </Column>
          </Screen>
        </Column>
      )}
      <OpenPage onBack={isWide ? undefined : navigation.goBack} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  sidebar: {width: 296, borderRightWidth: 1, borderColor: colors.border},
  sidebarRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.button,
  },
  openRow: {backgroundColor: colors.primaryTint},
}));

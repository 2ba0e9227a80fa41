import {IconTile} from '../../components/IconTile';
import {Grid, Row} from '../../components/layout';
import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsMedium, useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {ADMIN_GROUPS, ADMIN_PAGES} from './adminPages';
import {AdminSidebar} from './AdminSidebar';

/** A tablet shows the list beside the open page. A phone shows one of them at a time. */
export function AdminScreen({navigation, route}: ScreenProps<'Admin'>) {
  const isWide = useIsWide();
  const isMedium = useIsMedium();
  const storeName = useAppSelector(state => selectStore(state).name);
  const openPageName = route.params?.page ?? (isWide ? 'menu' : null);

  if (!openPageName) {
    return (
      <Screen scroll title="Admin" subtitle={storeName}>
        <Grid columnCount={isMedium ? 2 : 1} gap="lg">
          {ADMIN_GROUPS.map(({title, pageNames}) => (
            <ListGroup key={title} title={title}>
              {pageNames.map(page => (
                <ListRow
                  key={page}
                  leading={<IconTile icon={ADMIN_PAGES[page].icon} size={40} />}
                  title={ADMIN_PAGES[page].title}
                  detail={ADMIN_PAGES[page].summary}
                  onPress={() => navigation.push('Admin', {page})}
                />
              ))}
            </ListGroup>
          ))}
        </Grid>
      </Screen>
    );
  }
  const OpenPage = ADMIN_PAGES[openPageName].component;
  return (
    <Row fill gap="none" align="stretch">
      {isWide && (
        <AdminSidebar
          storeName={storeName}
          openPageName={openPageName}
          onSelect={page => navigation.setParams({page})}
        />
      )}
      <OpenPage onBack={isWide ? undefined : navigation.goBack} />
    </Row>
  );
}

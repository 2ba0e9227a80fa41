import type {NavigationAction, NavigationState} from '@react-navigation/native';
import {type PropsWithChildren, useCallback, useRef} from 'react';
import {Banner} from '../components/Banner';
import {Column, Row} from '../components/layout';
import {DialogProvider} from '../components/overlays/dialogs';
import {locksWhenIdle, type Section} from '../domain/permissions';
import {formatCount} from '../domain/text';
import {selectRejectedCount} from '../features/syncStatus/selectors';
import {useAppSelector} from '../hooks/redux';
import {useIsWide} from '../hooks/useIsWide';
import {ReportActivityContext} from '../hooks/useReportActivity';
import {EndedTimerBanner} from './alarms/EndedTimerBanner';
import {SectionSounds} from './alarms/SectionSounds';
import {PrintProblemBanner} from './PrintProblemBanner';
import {BottomBar, Rail} from './SectionBars';
import {buildOpenSectionAction, type RouteName} from './routes';
import {SCREENS} from './screenRegistry';
import {useIdleLock} from './useIdleLock';

interface NavigationShellProps {
  state: NavigationState;
  navigation: {
    dispatch(buildAction: (state: NavigationState) => NavigationAction): void;
    navigate(name: 'NeedsReview'): void;
  };
}

/** Surrounds the current screen with the rail on a tablet, or the bottom bar on a phone. */
export function NavigationShell({
  state,
  navigation,
  children,
}: PropsWithChildren<NavigationShellProps>) {
  const isWide = useIsWide();
  const rejectedCount = useAppSelector(selectRejectedCount);
  const routeName = state.routes[state.index].name as RouteName;
  const {section, hidesBottomBar} = SCREENS[routeName];
  // Every route counts, because Back leads to those below the current one.
  const reportActivity = useIdleLock(
    state.routes.some(({name}) =>
      locksWhenIdle(SCREENS[name as RouteName].section),
    ),
  );
  const lastTouchMs = useRef(0);

  function reportTouch(): void {
    reportActivity();
    lastTouchMs.current = Date.now();
  }

  const openSection = useCallback(
    (nextSection: Section) =>
      navigation.dispatch(({routes}) =>
        buildOpenSectionAction(nextSection, routes),
      ),
    [navigation],
  );

  return (
    <Row
      fill
      gap="none"
      align="stretch"
      onTouchStart={reportTouch}
      onPointerDown={reportTouch}>
      {isWide && <Rail currentSection={section} onSelect={openSection} />}
      <Column fill>
        {/* On Checkout one tap takes a payment, so no banner may move its keys. */}
        {routeName !== 'Checkout' && (
          <>
            <EndedTimerBanner
              navigation={{currentSection: section, openSection}}
              lastTouchMs={lastTouchMs}
            />
            <PrintProblemBanner lastTouchMs={lastTouchMs} />
          </>
        )}
        <SectionSounds section={section} />
        {rejectedCount > 0 && routeName !== 'NeedsReview' && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={`${formatCount(rejectedCount, 'change needs', 'changes need')} review`}
            onPress={() => navigation.navigate('NeedsReview')}
          />
        )}
        {/* Dialogs mount here so that their touches bubble to `reportTouch`. */}
        <ReportActivityContext value={reportActivity}>
          <DialogProvider>{children}</DialogProvider>
        </ReportActivityContext>
        {!isWide && !hidesBottomBar && (
          <BottomBar currentSection={section} onSelect={openSection} />
        )}
      </Column>
    </Row>
  );
}

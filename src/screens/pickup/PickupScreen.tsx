import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {Badge} from '../../components/Badge';
import {Logo} from '../../components/illustrations/Logo';
import {Column, Row} from '../../components/layout';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {spacing} from '../../theme/tokens';
import {DisplayText} from './components/DisplayText';
import {ExitButton} from './components/ExitButton';
import {HotNowStrip} from './components/HotNowStrip';
import {OrderPanels} from './components/OrderPanels';
import {useDisplayScale} from './useDisplayScale';

/** The customer-facing mode. It replaces every staff screen while it is on. */
export function PickupScreen() {
  const {platform} = useRuntime();
  const scale = useDisplayScale();
  const storeName = useAppSelector(state => selectStore(state).name);
  const isSyncFailing = useAppSelector(
    state => state.syncStatus.failure !== null,
  );
  useEffect(() => platform.keepScreenAwake(), [platform]);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <Column fill style={{gap: spacing.md * scale, padding: spacing.xl * scale}}>
      <Row style={{gap: spacing.md * scale}}>
        <Logo size={52 * scale} />
        <DisplayText fill role="heading" size={30}>
          {storeName}
        </DisplayText>
        {isSyncFailing && (
          <Badge icon="cloud-offline-outline" label="Updates paused" />
        )}
        <ExitButton />
      </Row>
      <OrderPanels />
      <HotNowStrip />
    </Column>
  );
}

import {act, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import type {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {App} from '../src/App';
import type {Section} from '../src/domain/permissions';
import type {Role} from '../src/domain/types';
// Loaded here so that transforming it does not count toward the first test's timeout.
import '../src/navigation/deferredExports';
import {
  createServerWithStore,
  type ServerOptions,
  startHeadlessDevice,
} from './devices';
import {advanceTime, openSection, unlockAs} from './userActions';

const WINDOW_SIZES = {
  tablet: {width: 1280, height: 800},
  uprightTablet: {width: 820, height: 1180},
  phone: {width: 390, height: 844},
};
type Layout = keyof typeof WINDOW_SIZES;

function setWindowSize(layout: Layout) {
  Dimensions.set({window: {...WINDOW_SIZES[layout], scale: 2, fontScale: 1}});
}

/** Changes the layout of the running app, as rotating a tablet does. */
export async function switchLayout(layout: Layout) {
  act(() => setWindowSize(layout));
  await advanceTime(0);
}

/** Launches the app on whatever `platform` has stored. */
export async function launchApp(
  platform: MemoryPlatform,
  layout: Layout = 'tablet',
) {
  setWindowSize(layout);
  render(<App platform={platform} />);
  await advanceTime(0);
}

export async function restartApp(platform: MemoryPlatform, layout?: Layout) {
  await advanceTime(10);
  screen.unmount();
  await launchApp(platform, layout);
}

export interface AppOptions extends ServerOptions {
  /** Null leaves the app locked. */
  role?: Role | null;
  section?: Section;
  layout?: Layout;
}

/** Launches the app on a device that is signed in to a new fake server. */
export async function launchSignedInApp({
  role = 'manager',
  section,
  layout,
  ...serverOptions
}: AppOptions = {}) {
  const server = createServerWithStore(serverOptions);
  const device = await startHeadlessDevice(server);
  device.stop();
  await launchApp(device.platform, layout);
  if (role) {
    await unlockAs(role);
  }
  if (section) {
    await openSection(section);
  }
  return {server, serverStore: server.store!, platform: device.platform};
}

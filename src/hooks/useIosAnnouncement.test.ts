import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {useIosAnnouncement} from './useIosAnnouncement';

test.each([
  ['ios', ['Enter a name.', 'Enter a price.']],
  ['android', []],
] as const)(
  'on %s, a sequence of messages announces %j',
  (operatingSystem, expected) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    const announce = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();
    const {rerender} = renderHook<void, string | null>(useIosAnnouncement, {
      initialProps: null,
    });

    for (const message of [
      'Enter a name.',
      'Enter a name.',
      null,
      'Enter a price.',
    ]) {
      rerender(message);
    }

    expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
  },
);

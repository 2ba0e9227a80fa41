import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {keepScreenAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('keeps the screen awake until the request is released', () => {
  const releaseRequest = keepScreenAwake();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseRequest();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('keeps the screen awake until the last of two requests is released', () => {
  const releaseFirstRequest = keepScreenAwake();
  const releaseSecondRequest = keepScreenAwake();

  releaseFirstRequest();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecondRequest();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

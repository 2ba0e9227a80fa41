import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform as ReactNativePlatform} from 'react-native';
import {defaultServerUrl} from '../../../app.json';
import {waitUntilIdle} from '../idle';
import type {Platform} from '../types';
import {openWebSocket} from '../webSocket';
import {biometrics} from './biometrics';
import {Calendar, openDialog} from './datePicker';
import {files} from './files';
import {keepScreenAwake} from './keepAwake';
import {network} from './network';
import {notifications} from './notifications';
import {pickPhoto} from './photos';
import {printer} from './printer';
import {secureStorage} from './secureStorage';

export const nativePlatform: Platform = {
  defaultServerUrl,
  // The package's default export is the legacy store: 6 MB on Android, not atomic on iOS.
  storage: createAsyncStorage('poppyseed'),
  secureStorage,
  network,
  httpAdapter: 'xhr',
  openSocket: openWebSocket,
  waitUntilIdle,
  biometrics,
  notifications,
  keepScreenAwake,
  printer,
  files,
  pickPhoto,
  datePicker: ReactNativePlatform.OS === 'android' ? {openDialog} : {Calendar},
};

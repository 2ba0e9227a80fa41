import {screen} from '@testing-library/react-native';
import type {RecordOf} from '../src/domain/types';
import type {MenuRecordType} from '../src/features/menu/thunks';
import type {FakeStore} from './fakeServer/FakeStore';

export function getSavedRecord<Type extends MenuRecordType>(
  serverStore: FakeStore,
  type: Type,
  name: string,
): RecordOf<Type> {
  return serverStore
    .listRecords<MenuRecordType>(type)
    .find(record => record.name === name) as RecordOf<Type>;
}

/** The labels of the matching buttons, in screen order. */
export function listButtonLabels(name: RegExp): string[] {
  return screen
    .getAllByRole('button', {name})
    .map(button => button.props.accessibilityLabel);
}

import type {Currency} from '../domain/types';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';

export function useCurrency(): Currency {
  return useAppSelector(state => selectStore(state).currency);
}

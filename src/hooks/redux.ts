import {useDispatch, useSelector, useStore} from 'react-redux';
import type {AppDispatch, RootState} from '../features/reduxStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For event handlers that need the state without re-rendering when it changes. */
export function useGetState(): () => RootState {
  return useStore<RootState>().getState;
}

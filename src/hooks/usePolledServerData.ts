import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {MINUTE_MS} from '../domain/time';
import {useClockValue} from './useClockValue';
import {type FetchData, type ServerData, useServerData} from './useServerData';

/** Like `useServerData`, and reloads once a minute while the screen is focused. */
export function usePolledServerData<Data>(
  fetchData: FetchData<Data> | null,
): ServerData<Data> {
  const state = useServerData(fetchData);
  const {reload} = state;
  const isFocused = useIsFocused();
  const minute = useClockValue(now =>
    isFocused ? Math.floor(Date.parse(now) / MINUTE_MS) : null,
  );
  const loadedMinuteRef = useRef(minute);

  useEffect(() => {
    if (minute !== null && minute !== loadedMinuteRef.current) {
      loadedMinuteRef.current = minute;
      reload();
    }
  }, [minute, reload]);

  return state;
}

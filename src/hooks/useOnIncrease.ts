import {useEffect, useRef} from 'react';

/** Calls `onIncrease` after each render in which `count` is higher than in the one before. */
export function useOnIncrease(count: number, onIncrease: () => void): void {
  const previousCount = useRef(count);
  useEffect(() => {
    if (count > previousCount.current) {
      onIncrease();
    }
    previousCount.current = count;
  }, [count, onIncrease]);
}

import { SECOND } from '@maplehound/rules/time';
import { useEffect, useReducer } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRuntime } from '../context/runtime';
import { sizes } from '../styles/theme';
import { useStore } from './useStore';

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

export const useIsOnline = () => useStore(useRuntime().connection.isOnline);

/** Returns the server's time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND) {
  const { clock } = useRuntime();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useStore(clock.offset);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}

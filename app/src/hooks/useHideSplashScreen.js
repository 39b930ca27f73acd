import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** `startApp` keeps the splash screen up. Every component that can draw the first frame must call this. */
export function useHideSplashScreen(canDraw = true) {
  useEffect(() => {
    if (canDraw) hide();
  }, [canDraw]);
}

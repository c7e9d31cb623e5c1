import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watch(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useInForeground = () =>
  useSyncExternalStore(watch, () => AppState.currentState === 'active');

import { AppState } from 'react-native';

/** Tells when the app comes into view or leaves it. */
export function watchForeground(listener: (inView: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(listener: () => void) {
  const shows = Keyboard.addListener('keyboardDidShow', listener);
  const hides = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shows.remove();
    hides.remove();
  };
}

export const useKeyboardShown = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

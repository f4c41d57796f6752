import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from './use-question';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    text: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/**
 * Asks before a screen with unsaved input closes. Returns `leave`, which goes
 * back (or navigates as told) without asking, for use after a save.
 */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function leave(navigate: () => void = navigation.goBack) {
    leaving.current = true;
    navigate();
  };
}

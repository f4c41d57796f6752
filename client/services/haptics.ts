import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap to confirm a save. A phone without the motor stays still. */
export const confirmByTouch = () =>
  void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});

// On the web, native-stack sets `display: none` on a screen below an opaque one.
// FlashList then measures zero-height rows, resets its scroll offset and renders
// every row. `visibility: hidden` preserves the layout of an unfocused screen.
import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

export const presentation = 'transparentModal';

const fill: CSSProperties = { display: 'flex', position: 'absolute', inset: 0 };

function Coverable({ children }: PropsWithChildren) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ ...fill, contain: 'strict', visibility }}>{children}</div>
  );
}

export const screenLayout = ({ children }: PropsWithChildren) => (
  <Coverable>{children}</Coverable>
);

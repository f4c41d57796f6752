// In a browser the stack takes away the size of a screen under an opaque one.
// FlashList then loses its place, and draws every row in search of a screenful.
// So a covered screen keeps its layout, and is only hidden.
import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

export const presentation = 'transparentModal';

const fill: CSSProperties = { display: 'flex', position: 'absolute', inset: 0 };

function Coverable({ children }: PropsWithChildren) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ ...fill, contain: 'strict', contentVisibility }}>
      {children}
    </div>
  );
}

export const screenLayout = ({ children }: PropsWithChildren) => (
  <Coverable>{children}</Coverable>
);

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const presentation: NativeStackNavigationOptions['presentation'] =
  'card';

export const screenLayout = ({ children }: { children: ReactElement }) =>
  children;

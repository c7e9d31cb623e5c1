import { NavigationContainer, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import type { Routes } from '../types';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export { Screen };

interface ScreenStackProps {
  /** Mounted for as long as the stack is, and able to navigate. */
  beside?: ReactNode;
  children: ReactNode;
}

/** A stack of its own: nothing of an earlier one's history carries over. */
export function ScreenStack({ beside, children }: ScreenStackProps) {
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      onReady={() => setReady(true)}
      theme={useTheme()}
      documentTitle={{ enabled: false }}
    >
      <Navigator screenOptions={{ headerShown: false }}>{children}</Navigator>
      {ready && beside}
    </NavigationContainer>
  );
}

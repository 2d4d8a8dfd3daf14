// The transparent layer that takes every touch while the touch guard is active.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTouchGuardStore } from '@/stores/touchGuardStore';

export function TouchGuard(): ReactNode {
  const isActive = useTouchGuardStore((state) => state.isActive);
  // React Native would otherwise optimise away a view that draws nothing.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The layout of a route group. Each `Screen` draws its own header. */
export function GroupStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

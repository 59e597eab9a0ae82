import { Stack } from 'expo-router';

/** Screens draw their own `AppBar`. */
export function StackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Covers its parent briefly after mounting, so that a tap meant for the previous controls cannot press the new ones. */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

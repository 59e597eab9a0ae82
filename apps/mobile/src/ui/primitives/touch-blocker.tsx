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
  return isBlocking && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.blocker]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view without a background, and 'transparent' sets none.
  blocker: { backgroundColor: '#00000001' },
});

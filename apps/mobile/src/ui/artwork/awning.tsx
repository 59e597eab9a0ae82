import { StyleSheet, View } from 'react-native';

/** Fills its parent with stripes that end in scallops. */
export function Awning({ stripeCount, stripeColors }: { stripeCount: number; stripeColors: [string, string] }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.awning]}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={[styles.stripe, { backgroundColor: stripeColors[index % 2] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  awning: { flexDirection: 'row' },
  stripe: { flex: 1, borderBottomLeftRadius: 20, borderBottomRightRadius: 20 },
});

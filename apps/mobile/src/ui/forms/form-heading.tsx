import { Text } from '../primitives/text';
import { SPACING } from '../theme/tokens';

/** Starts a group of fields. */
export function FormHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="bodyLarge" style={{ marginTop: SPACING.md }}>
      {title}
    </Text>
  );
}

import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';

/** The band above a group of list rows. */
export function SectionHeader({ title, trailingText }: { title: string; trailingText?: string }) {
  return (
    <Row background="background" justify="space-between" gap="md" paddingX="lg" style={{ minHeight: 32 }}>
      <SectionTitle title={title} />
      {trailingText !== undefined && (
        <Text variant="bodySmall" weight="600" color="onSurfaceVariant" isNumeric>
          {trailingText}
        </Text>
      )}
    </Row>
  );
}

/** The label above a card or a group of tiles. */
export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="bodySmall" weight="600" color="onSurfaceVariant">
      {title}
    </Text>
  );
}

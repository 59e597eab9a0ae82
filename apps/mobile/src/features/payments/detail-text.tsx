import { Column, Text } from '../../ui';

/** A label above text that may wrap. It renders nothing without `text`. */
export function DetailText({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Column accessible gap="xxs">
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text weight="500">{text}</Text>
    </Column>
  );
}

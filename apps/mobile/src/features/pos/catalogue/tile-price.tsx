import { Column, FittedText, Text } from '../../../ui';

// "₹99,999" is the longest price that fits the narrowest tile at full size.
const MAX_FULL_SIZE_LENGTH = 7;

export function TilePrice({ text, suffix }: { text: string; suffix: string }) {
  const suffixText = suffix !== '' && (
    <Text variant="caption" color="onSurfaceVariant">
      {suffix}
    </Text>
  );
  if (text.length > MAX_FULL_SIZE_LENGTH) {
    return (
      <Column style={{ width: '100%' }}>
        <FittedText variant="bodyLarge" weight="700">
          {text}
        </FittedText>
        {suffixText}
      </Column>
    );
  }
  return (
    <Text variant="bodyLarge" weight="700">
      {text}
      {suffixText}
    </Text>
  );
}

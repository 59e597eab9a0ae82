import type { PackSize, Unit } from '@pos/domain';
import { Svg, Text as SvgText } from 'react-native-svg';
import { getInitials } from '../display/get-initials';
import { getFontFamily } from '../theme/fonts';
import { PRODUCT_PALETTES } from '../theme/tokens';
import { LABEL_COLOR, PACK_SHAPES } from './pack-shapes';

const MIN_SACK_GRAMS = 2000;

export interface PackItem {
  id: string;
  name: string;
  unit: Unit;
  packSize: PackSize | null;
  isLoose: boolean;
  isService: boolean;
}

function getShapeName({ unit, packSize, isLoose, isService }: PackItem): keyof typeof PACK_SHAPES {
  if (isService) return 'circle';
  const sizeUnit = packSize?.unit ?? unit;
  if (sizeUnit === 'litre' || sizeUnit === 'millilitre' || sizeUnit === 'bottle') return 'bottle';
  if (sizeUnit !== 'kilogram' && sizeUnit !== 'gram') return 'box';
  if (isLoose || !packSize) return 'loose';
  const grams = sizeUnit === 'kilogram' ? packSize.quantityMilli : packSize.quantityMilli / 1000;
  return grams >= MIN_SACK_GRAMS ? 'sack' : 'pouch';
}

export function getProductPalette(id: string) {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return PRODUCT_PALETTES[hash % PRODUCT_PALETTES.length] ?? PRODUCT_PALETTES[0];
}

/** Stands in for a product photo: a pack whose shape follows the unit, with the name's initials. */
export function PackArtwork({ item, size }: { item: PackItem; size: number }) {
  const shapeName = getShapeName(item);
  const { renderBody, textX, textY } = PACK_SHAPES[shapeName];
  const palette = getProductPalette(item.id);
  const initials = getInitials(item.name);
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      {renderBody(palette)}
      <SvgText
        x={textX}
        y={textY}
        textAnchor="middle"
        fontSize={12}
        fontFamily={getFontFamily(initials, '700')}
        fill={shapeName === 'loose' ? LABEL_COLOR : palette.shade}
      >
        {initials}
      </SvgText>
    </Svg>
  );
}

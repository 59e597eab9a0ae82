import { getUnitLabel } from '@pos/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { SPACING, Text } from '../../../ui';
import type { ProductForm } from './product-form';

/** Names the product's unit at the end of a quantity or price field. */
export function UnitSuffix({ form, isPrice }: { form: ProductForm; isPrice?: boolean }) {
  const language = useLanguage();
  const unit = useWatch({ control: form.control, name: 'unit' });
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={styles.suffix}>
      {isPrice ? `/${getUnitLabel(unit, language)}` : getUnitLabel(unit, language, 0)}
    </Text>
  );
}

// It stands on the value's line, and takes no width from the label above it.
const styles = StyleSheet.create({ suffix: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm } });

import type { PartyTotals } from '@pos/database';
import { formatCount, partyTypeSchema, type PartyType } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { createStyles, Icon, MIN_TOUCH_SIZE, Row, SPACING, StatusBadge, Text, Touchable } from '../../../ui';

interface PartyTypeTabsProps {
  value: PartyType;
  /** Undefined hides the counts. */
  totals: PartyTotals | undefined;
  canOpenSuppliers: boolean;
  onChange: (type: PartyType) => void;
}

export function PartyTypeTabs({ value, totals, canOpenSuppliers, onChange }: PartyTypeTabsProps) {
  const { t } = useTranslation('parties');
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.bar}>
      {partyTypeSchema.options.map((type) => {
        const isSelected = type === value;
        const isLocked = type === 'supplier' && !canOpenSuppliers;
        return (
          <Touchable
            key={type}
            role="tab"
            aria-label={t(`tabs.${type}`)}
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(type)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {t(`tabs.${type}`)}
            </Text>
            {isLocked && <Icon icon={LockKeyhole} size={16} color="onSurfaceVariant" />}
            {!isLocked && totals && (
              <StatusBadge label={formatCount(totals[`${type}Count`])} tone={isSelected ? 'primary' : 'neutral'} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));

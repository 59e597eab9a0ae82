import type { StaffMember } from '@pos/database';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Avatar, createStyles, RADII, SPACING, Text, Touchable, useIsShortScreen } from '../../ui';
import { getFirstName } from './staff-names';

const MAX_CARD_WIDTH = 104;

interface StaffPickerProps {
  staffList: StaffMember[];
  selectedId: string;
  onSelect: (staffId: string) => void;
}

export function StaffPicker({ staffList, selectedId, onSelect }: StaffPickerProps) {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const avatarSize = useIsShortScreen() ? 36 : 56;
  // Part of a fourth card shows that the row scrolls.
  const visibleCardCount = staffList.length > 3 ? 3.5 : 3;
  const rowWidth = useSafeAreaFrame().width - 2 * SPACING.lg;
  const width = Math.min(MAX_CARD_WIDTH, (rowWidth + SPACING.sm) / visibleCardCount - SPACING.sm);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {staffList.map(({ id, name, role }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.card, { width }, isSelected && styles.selectedCard]}
          >
            <Avatar name={name} size={avatarSize} tone={isSelected ? 'filled' : 'neutral'} />
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              numberOfLines={1}
              style={styles.name}
            >
              {getFirstName(name)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`roles.${role}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  // The cards scroll through the parent's padding, up to the edge of the screen.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  row: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selectedCard: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  name: { marginTop: SPACING.sm, maxWidth: '100%', flexShrink: 0 },
}));

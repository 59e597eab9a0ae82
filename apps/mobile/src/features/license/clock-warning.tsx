import { LICENSE_SETTING } from '@pos/database';
import { isClockSuspect } from '@pos/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useToday } from '../../data';
import { Banner, Column, IconButton, SPACING } from '../../ui';

/** Renders nothing unless the phone's date has gone back, or jumped far ahead. */
export function ClockWarning() {
  const { t } = useTranslation(['license', 'common']);
  const today = useToday();
  const { clockHistory } = useSetting(LICENSE_SETTING);
  const [dismissedDate, setDismissedDate] = useState<string>();
  if (!isClockSuspect(clockHistory) || dismissedDate === today) return null;
  return (
    <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
      <Banner
        tone="warning"
        icon={CalendarX}
        title={t('clock.title', { today })}
        message={t('clock.message')}
        trailing={
          <IconButton
            icon={X}
            size={18}
            color="warning"
            label={t('common:close')}
            onPress={() => setDismissedDate(today)}
          />
        }
      />
    </Column>
  );
}

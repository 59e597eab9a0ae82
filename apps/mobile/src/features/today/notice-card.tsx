import type { TodayFigures } from '@pos/database';
import { router, type Href } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../data';
import { IconTile, ListRow, RowCard, type IconComponent, type Tone } from '../../ui';
import { BackupNoticeRow } from '../backup';
import { LicenseRow } from '../license';

interface NoticeRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle: string;
  href: Href;
}

function NoticeRow({ icon, tone = 'warning', href, ...texts }: NoticeRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => router.navigate(href)}
      {...texts}
    />
  );
}

/** Lists what needs the shopkeeper's attention. */
export function NoticeCard({ figures: { overduePaise, missingGstRateCount } }: { figures: TodayFigures }) {
  const { t } = useTranslation('today');
  const shop = useShop();
  const chargesGst = shop.registration === 'regular';
  return (
    <RowCard>
      {overduePaise > 0 && (
        <NoticeRow
          icon={Clock}
          tone="error"
          title={t('overdue', { overduePaise })}
          subtitle={t('overdueHint')}
          href="/reminders"
        />
      )}
      {chargesGst && shop.gstin === null && (
        <NoticeRow icon={FileText} title={t('missingGstin')} subtitle={t('missingGstinHint')} href="/settings/shop" />
      )}
      {shop.gstin !== null && shop.address === '' && (
        <NoticeRow icon={MapPin} title={t('missingAddress')} subtitle={t('missingAddressHint')} href="/settings/shop" />
      )}
      {chargesGst && missingGstRateCount > 0 && (
        <NoticeRow
          icon={Percent}
          title={t('missingGstRates', { count: missingGstRateCount })}
          subtitle={t('missingGstRatesHint')}
          href="/product/gst-rates"
        />
      )}
      <BackupNoticeRow />
      <LicenseRow />
    </RowCard>
  );
}

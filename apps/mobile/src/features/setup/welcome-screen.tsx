import { LANGUAGE_SETTING, REPLICATION_SETTING } from '@pos/database';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSaveSetting, useSetting } from '../../data';
import { LANGUAGE_OPTIONS, useLanguage } from '../../i18n/use-language';
import {
  Button,
  Column,
  CONTENT_STYLE,
  OptionTile,
  Row,
  Screen,
  SectionTitle,
  SPACING,
  StorefrontIllustration,
  Text,
} from '../../ui';

export function WelcomeScreen() {
  const { t } = useTranslation(['setup', 'sync', 'restore']);
  const isJoining = useSetting(REPLICATION_SETTING) !== null;
  const language = useLanguage();
  const saveLanguage = useSaveSetting(LANGUAGE_SETTING);
  return (
    <Screen header={<Column paddingY="sm" />} headerColor="header">
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Column flex={1} background="header" style={{ minHeight: 140 }}>
          <StorefrontIllustration />
        </Column>
        <Column style={[CONTENT_STYLE, { flexGrow: 0, gap: SPACING.xl, paddingTop: SPACING.xl }]}>
          <Column gap="sm">
            <Text role="heading" variant="headline" maxFontSizeMultiplier={1}>
              {t('headline')}
            </Text>
            <Text variant="bodyStrong" weight="400" color="onSurfaceVariant">
              {t('introduction')}
            </Text>
          </Column>
          <Column gap="sm">
            <SectionTitle title={t('language')} />
            <Row role="radiogroup" gap="sm">
              {LANGUAGE_OPTIONS.map(({ value, label }) => (
                <OptionTile
                  key={value}
                  label={label}
                  icon={value === language ? Check : undefined}
                  isSelected={value === language}
                  onPress={() => saveLanguage(value)}
                />
              ))}
            </Row>
          </Column>
          <Column gap="xs">
            {!isJoining && <Button label={t('start')} onPress={() => router.navigate('/welcome/setup')} />}
            <Button
              variant="text"
              isCompact
              label={t('restore:title')}
              onPress={() => router.navigate('/welcome/restore')}
            />
            <Button
              variant={isJoining ? 'filled' : 'text'}
              isCompact={!isJoining}
              label={t('sync:join.title')}
              onPress={() => router.navigate('/welcome/join')}
            />
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

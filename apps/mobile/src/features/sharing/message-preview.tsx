import type { Language } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../i18n/use-language';
import { Chip, Column, RADII, Row, SectionTitle, Text } from '../../ui';

interface MessagePreviewProps {
  text: string;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

export function MessagePreview({ text, language, onChangeLanguage }: MessagePreviewProps) {
  const { t } = useTranslation('sharing');
  return (
    <Column>
      <Row gap="sm">
        <Column flex={1}>
          <SectionTitle title={t('message')} />
        </Column>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={value === language} onPress={() => onChangeLanguage(value)} />
        ))}
      </Row>
      <Column background="surfaceVariant" padding="md" style={{ borderRadius: RADII.control }}>
        <Text>{text}</Text>
      </Column>
    </Column>
  );
}

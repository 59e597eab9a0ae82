import { GST_REGISTRATIONS, type GstRegistration } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, OptionTile, SegmentedControl, Text, useIsNarrowScreen } from '../../ui';

interface RegistrationControlProps {
  value: GstRegistration;
  onChange: (value: GstRegistration) => void;
}

export function RegistrationControl({ value, onChange }: RegistrationControlProps) {
  const { t } = useTranslation('shop');
  const isStacked = useIsNarrowScreen();
  const options = GST_REGISTRATIONS.map((registration) => ({
    value: registration,
    label: t(`registrations.${registration}`),
  }));
  return (
    <Column gap="sm" paddingY="xs">
      <Text variant="label">{t('registration')}</Text>
      {isStacked ? (
        <Column role="radiogroup" aria-label={t('registration')} gap="xs">
          {options.map((option) => (
            <OptionTile
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Column>
      ) : (
        <SegmentedControl label={t('registration')} options={options} value={value} onChange={onChange} />
      )}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t(`registrationHints.${value}`)}
      </Text>
    </Column>
  );
}

import { DomainError } from '@pos/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that words any error for the user. It never shows an exception's own text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => (error instanceof DomainError ? t(error.code, { replace: error.details }) : t('unexpected'));
}

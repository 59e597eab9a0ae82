import { verifyPin, type StaffMember } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction, useDeviceContext } from '../../data';
import { useErrorMessage } from '../../i18n/use-error-message';
import { useServices } from '../../services';
import { BACKSPACE_KEY, Column, createStyles, Keypad, RADII, Row, Text, type KeyProps } from '../../ui';
import { getFirstName } from './staff-names';
import { usePinLockoutSeconds } from './use-pin-lockout';

/** A screen reader would otherwise read the countdown every second. */
const LOCKOUT_ANNOUNCEMENT_INTERVAL_SECONDS = 30;

interface PinPadProps {
  staff: StaffMember;
  onVerified: (staffId: string) => void;
  cornerKey?: KeyProps;
  keyHeight?: number;
}

function PinIndicator({ enteredCount, pinLength }: { enteredCount: number; pinLength: number }) {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  return (
    <Row accessible aria-label={t('digitsEntered', { enteredCount, pinLength })} gap="lg">
      {Array.from({ length: pinLength }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

/** Verifies the PIN after its last digit. Give it `staff.id` as its key, so that another person starts empty. */
export function PinPad({ staff, onVerified, cornerKey, keyHeight }: PinPadProps) {
  const { t } = useTranslation('lock');
  const { haptics } = useServices();
  const deviceContext = useDeviceContext();
  const getErrorMessage = useErrorMessage();
  const lockoutSeconds = usePinLockoutSeconds();
  const [digits, setDigits] = useState('');

  const verification = useAction((pin: string) => verifyPin(deviceContext, { staffId: staff.id, pin }), {
    isErrorInline: true,
    onSuccess: () => onVerified(staff.id),
    onError() {
      haptics.playEffect('error');
      setDigits('');
    },
  });

  function handleKeyPress(key: string) {
    if (digits.length === staff.pinLength) return;
    const newDigits = key === BACKSPACE_KEY ? digits.slice(0, -1) : digits + key;
    setDigits(newDigits);
    if (newDigits.length === staff.pinLength) verification.run(newDigits);
  }

  function getStatusMessage() {
    const { error } = verification;
    if (lockoutSeconds > 0 && !verification.isPending) return t('lockout', { seconds: lockoutSeconds });
    return error && !getErrorDetails(error, 'pinLocked') ? getErrorMessage(error) : ' ';
  }

  return (
    <>
      <Column align="center" gap="md">
        <Text variant="title" align="center">
          {t('enterPin', { name: getFirstName(staff.name) })}
        </Text>
        <PinIndicator enteredCount={digits.length} pinLength={staff.pinLength} />
        <Text
          aria-live={lockoutSeconds % LOCKOUT_ANNOUNCEMENT_INTERVAL_SECONDS === 0 ? 'assertive' : 'off'}
          variant="bodySmall"
          weight="500"
          color="error"
          align="center"
        >
          {getStatusMessage()}
        </Text>
      </Column>
      <Keypad onKeyPress={handleKeyPress} cornerKey={cornerKey ?? null} keyHeight={keyHeight} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 18, height: 18, borderRadius: RADII.full, borderWidth: 2, borderColor: colors.outline },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

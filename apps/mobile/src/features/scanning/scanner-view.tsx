import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction, useSession } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { useIsPermissionGranted, useServices } from '../../services';
import { AppBar, Button, ColorSchemeContext, Column, Icon, RADII, Row, Text } from '../../ui';
import { ScannerCamera, type ScannerCameraProps } from './scanner-camera';
import { TypeCodeSheet } from './type-code-sheet';
import { Viewfinder } from './viewfinder';

function CameraProblem({ problem }: { problem: 'denied' | 'failed' }) {
  const { t } = useTranslation('scanning');
  return (
    <Column role="alert" align="center" gap="sm">
      <Icon icon={CameraOff} size={32} />
      <Text variant="title" align="center">
        {t(`${problem}Title`)}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t(`${problem}Message`)}
      </Text>
    </Column>
  );
}

interface ScannerViewProps extends ScannerCameraProps {
  title: string;
  onClose: () => void;
  /** Fills a panel below the camera. */
  children?: ReactNode;
}

/** A full-screen scanner with a torch, and manual entry for when the camera cannot be used. */
export function ScannerView({ title, onClose, children, ...cameraProps }: ScannerViewProps) {
  const { t } = useTranslation(['scanning', 'common']);
  const { barcodeScanner, openAppSettings } = useServices();
  const insets = useSafeAreaInsets();
  const isLocked = useSession((session) => session.isLocked);
  const isVisible = useIsFocused() && !isLocked;
  const isGranted = useIsPermissionGranted(barcodeScanner.permission);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const codeSheet = useDisclosure();
  const openSettings = useAction(openAppSettings);
  const isDenied = isGranted === false;
  const hasCamera = !isDenied && !hasFailed;

  return (
    <Column flex={1}>
      {isVisible && <StatusBar style="light" />}
      <ColorSchemeContext value="dark">
        <Column flex={6} background="background" style={{ paddingBottom: RADII.sheet }}>
          {isVisible && isGranted && !hasFailed && (
            <ScannerCamera
              {...cameraProps}
              isPaused={cameraProps.isPaused || codeSheet.isOpen}
              isTorchOn={isTorchOn}
              onError={() => setHasFailed(true)}
            />
          )}
          <Column background="scrim" style={{ paddingTop: insets.top }}>
            <AppBar title={title} navigation="close" onNavigate={onClose} />
          </Column>
          <Column flex={1} gap="md" justify="center" paddingX="lg" paddingY="md" style={styles.controls}>
            {hasCamera ? <Viewfinder /> : <CameraProblem problem={isDenied ? 'denied' : 'failed'} />}
            <Row gap="sm" justify="center" style={styles.buttons}>
              {hasCamera && (
                <Button
                  isCompact
                  variant={isTorchOn ? 'filled' : 'tonal'}
                  icon={Flashlight}
                  label={t(isTorchOn ? 'torchOff' : 'torch')}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
              {isDenied && (
                <Button isCompact variant="tonal" label={t('openSettings')} onPress={() => openSettings.run()} />
              )}
              {hasFailed && (
                <Button isCompact variant="tonal" label={t('common:tryAgain')} onPress={() => setHasFailed(false)} />
              )}
              <Button isCompact variant="tonal" icon={KeyboardIcon} label={t('typeCode')} onPress={codeSheet.open} />
            </Row>
          </Column>
        </Column>
      </ColorSchemeContext>
      {children !== undefined && (
        <Column flex={5} background="surface" style={[styles.panel, { paddingBottom: insets.bottom }]}>
          {children}
        </Column>
      )}
      {codeSheet.isOpen && <TypeCodeSheet onCode={cameraProps.onCode} onClose={codeSheet.close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 320, alignSelf: 'center' },
  buttons: { flexWrap: 'wrap' },
  panel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
});

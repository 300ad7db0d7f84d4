import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  instructions?: string;
  onClose: () => void;
  /** Enables QR scanning. Called for every frame that contains a code. */
  onCodeScanned?: (text: string) => void;
  /** Enables the shutter button. */
  onPhotoTaken?: (uri: string) => void;
}

/** A full-screen viewfinder that is open while it is mounted. It asks for the camera permission. */
export function CameraModal(props: Props): ReactElement {
  const { title, instructions, onClose, onCodeScanned, onPhotoTaken } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');

  useEffect(() => {
    void requestPermission();
    // The user may grant the permission in system settings and return.
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android reports a denial while its prompt is open, during which the app is not active.
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [requestPermission, refreshPermission]);

  async function takePhoto(): Promise<void> {
    setStatus('capturing');
    try {
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture) onPhotoTaken?.(picture.uri);
    } catch {
      setStatus('failed');
    }
  }

  const isDenied = permission?.status === 'denied';
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Container
        onAccessibilityEscape={onClose}
        $topInset={insets.top}
        $bottomInset={insets.bottom}
      >
        <Row $justify="space-between">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        {isDenied || status === 'failed' ? (
          <EmptyState
            illustration={<IconTile icon="camera-off-outline" size={56} />}
            message={t(isDenied ? 'camera.denied' : 'camera.failed')}
          >
            {isDenied && (
              <Button label={t('openSystemSettings')} onPress={() => Linking.openSettings()} />
            )}
          </EmptyState>
        ) : (
          <Column $fill $gap="lg">
            <Viewfinder>
              {permission?.granted && (
                <CameraView
                  ref={cameraRef}
                  testID="camera-view"
                  style={{ flex: 1 }}
                  barcodeScannerSettings={onCodeScanned && { barcodeTypes: ['qr'] }}
                  onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
                  onCameraReady={() => setStatus('ready')}
                  onMountError={() => setStatus('failed')}
                />
              )}
            </Viewfinder>
            {instructions !== undefined && (
              <Text variant="secondary" color="textSecondary" align="center">
                {instructions}
              </Text>
            )}
            {onPhotoTaken && (
              <Button
                label={t('camera.takePhoto')}
                disabled={status === 'starting'}
                isLoading={status === 'capturing'}
                onPress={takePhoto}
              />
            )}
          </Column>
        )}
      </Container>
    </Modal>
  );
}

const Container = styled.View<{ $topInset: number; $bottomInset: number }>`
  flex: 1;
  gap: ${spacing.lg}px;
  padding: ${({ $topInset }) => $topInset + spacing.lg}px ${sizes.screenMargin}px
    ${({ $bottomInset }) => $bottomInset + spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Viewfinder = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import styled from 'styled-components/native';

import { ActionDialog, type Action } from '../../components/ActionDialog';
import { CameraModal } from '../../components/CameraModal';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/layout';
import { useGateways } from '../../gateways/gateways';
import type { ItemFormControl } from '../../items/itemSchema';
import { usePhotoSource, type ItemPhoto } from '../../items/usePhotoSource';
import { showSnackbar } from '../../store/feedbackStore';
import { radii } from '../../theme/dimensions';

const PHOTO_SIZE = 74;

export function PhotoField(props: {
  control: ItemFormControl;
  savedPhoto: ItemPhoto;
}): ReactElement {
  const { control, savedPhoto } = props;
  const { t } = useTranslation(['items', 'common']);
  const { photos } = useGateways();
  const { field } = useController({ control, name: 'photoUri' });
  const [status, setStatus] = useState<'idle' | 'menu' | 'camera' | 'resizing'>('idle');
  const savedSource = usePhotoSource(savedPhoto, 'thumbnail');
  const source = field.value === undefined ? savedSource : field.value;

  async function attachPhoto(originalUri: string | Promise<string | null>): Promise<void> {
    setStatus('resizing');
    try {
      const uri = await originalUri;
      if (uri) field.onChange(await photos.resizePhoto(uri));
    } catch {
      showSnackbar(t('photo.unreadable'));
    }
    setStatus('idle');
  }

  const actions: Action[] = [
    {
      icon: 'camera-outline',
      label: t('common:camera.takePhoto'),
      onPress: () => setStatus('camera'),
    },
    {
      icon: 'image-outline',
      label: t('photo.choose'),
      onPress: () => attachPhoto(photos.pickPhoto()),
    },
  ];
  if (source) {
    actions.push({
      icon: 'trash-can-outline',
      label: t('photo.remove'),
      isDestructive: true,
      onPress: () => field.onChange(null),
    });
  }

  return (
    <>
      <PhotoButton
        role="button"
        aria-label={t(source ? 'photo.change' : 'photo.add')}
        onPress={() => {
          Keyboard.dismiss();
          setStatus('menu');
        }}
      >
        {status === 'resizing' ? (
          <ActivityIndicator />
        ) : (
          <Icon name="camera-outline" color="textSecondary" size={28} />
        )}
        {source && status !== 'resizing' && (
          <Image source={source} style={{ position: 'absolute', inset: 0 }} />
        )}
      </PhotoButton>
      {status === 'menu' && (
        <ActionDialog
          title={t('photo.label')}
          actions={actions}
          onClose={() => setStatus('idle')}
        />
      )}
      {status === 'camera' && (
        <CameraModal
          title={t('photo.label')}
          onClose={() => setStatus('idle')}
          onPhotoTaken={attachPhoto}
        />
      )}
    </>
  );
}

const PhotoButton = styled(Touchable)`
  width: ${PHOTO_SIZE}px;
  height: ${PHOTO_SIZE}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

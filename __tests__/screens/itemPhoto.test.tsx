import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { AppState, Linking } from 'react-native';

import { pressButton, renderApp } from '../support/renderApp';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    useCameraPermissions: jest.fn(),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///cache/camera.jpg' }),
      }));
      return <View {...props} />;
    },
  };
});

const GRANTED = { granted: true, status: 'granted' };
const DENIED = { granted: false, status: 'denied' };

const requestPermission = jest.fn();
const refreshPermission = jest.fn();

beforeEach(() => jest.clearAllMocks());

async function openPhotoMenu(permission) {
  useCameraPermissions.mockReturnValue([permission, requestPermission, refreshPermission]);
  const gateways = await renderApp();
  await pressButton('Add items without a cabinet');
  await pressButton('Add a photo');
  return gateways;
}

async function openCamera(permission) {
  const gateways = await openPhotoMenu(permission);
  await pressButton('Take photo');
  return gateways;
}

test('the permission is requested only when the camera opens', async () => {
  await openPhotoMenu(null);
  expect(requestPermission).not.toHaveBeenCalled();
  await pressButton('Take photo');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a captured photo is resized and attached', async () => {
  const { photos } = await openCamera(GRANTED);
  fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
  await pressButton('Take photo');
  expect(photos.resizePhoto).toHaveBeenCalledWith('file:///cache/camera.jpg');
  expect(screen.getByRole('button', { name: 'Change the photo' })).toBeOnTheScreen();
});

test('a denied permission links to system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openCamera(DENIED);
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the permission is read again after a return from system settings', async () => {
  await openPhotoMenu(DENIED);
  AppState.addEventListener.mockClear();
  await pressButton('Take photo');
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  expect(refreshPermission).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start says so', async () => {
  await openCamera(GRANTED);
  fireEvent(screen.getByTestId('camera-view'), 'mountError');
  expect(screen.getByText('The camera isn’t available right now.')).toBeOnTheScreen();
});

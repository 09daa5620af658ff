import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../test';
import { chooseAttachSource, pressButton, renderMediaChat } from '../../test/mediaChat';

let services;

beforeEach(async () => {
  ({ services } = await renderMediaChat());
});

async function setForeground(isForeground) {
  act(() => services.lifecycle.setValue(isForeground));
  await advanceTime(100);
}

async function openVideoMode() {
  await chooseAttachSource('Camera');
  fireEvent.press(screen.getByRole('tab', { name: 'Video' }));
  await advanceTime();
}

it('adds an accepted photo to the tray', async () => {
  await chooseAttachSource('Camera');

  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(screen.getByRole('button', { name: 'Remove photo.jpg' })).toBeOnTheScreen();
});

it('deletes a photo that is retaken', async () => {
  await chooseAttachSource('Camera');
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(services.files.deletedTemporaryUris).toEqual(['file:///tmp/photo.jpg']);
});

it('does not request the microphone for a photo', async () => {
  await chooseAttachSource('Camera');

  expect(services.camera.requestedPermissions).toEqual(['camera']);
});

it('starts the camera after access is allowed in the system settings', async () => {
  services.camera.permissions.camera = 'denied';
  await chooseAttachSource('Camera');
  await pressButton('Open Settings');

  await setForeground(false);
  services.camera.permissions.camera = 'granted';
  await setForeground(true);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('records without audio when the microphone is denied', async () => {
  services.camera.permissions.microphone = 'denied';

  await openVideoMode();

  expect(screen.getByTestId('camera-view')).toHaveProp('hasAudio', false);
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

it('keeps a recording when the app moves to the background', async () => {
  await openVideoMode();
  await pressButton('Start recording');

  await setForeground(false);

  expect(screen.getByRole('button', { name: 'Use video' })).toBeOnTheScreen();
});

it('reports a failed capture', async () => {
  services.camera.captureError = new Error('Camera is closed');
  await chooseAttachSource('Camera');

  await pressButton('Take photo');

  expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
});

it('explains that the device has no camera', async () => {
  services.camera.lenses = [];

  await chooseAttachSource('Camera');

  expect(screen.getByText("Couldn't start the camera")).toBeOnTheScreen();
});

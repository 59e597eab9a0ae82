import { IMAGE_DIRECTORY } from '@pos/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakePhoto } from '../../../../../../dev/fakes/catalogue/fake-photos';
import { expectLabel, expectText, fillFields, openShop, pressControl, unlockApp } from '../../../../test';

let phone;
beforeEach(async () => {
  phone = await openShop();
  await pressControl('Add first product');
  await fillFields({ Name: 'Jaggery' });
});

async function pickPhotos(photos) {
  phone.services.photoPicker.photosToPick.push(...photos);
  await pressControl('Gallery');
  await expectLabel('Photo 1');
}

async function readImageFiles() {
  const { fileStore } = phone.services;
  const names = await fileStore.listFileNames(IMAGE_DIRECTORY);
  const contents = await Promise.all(names.map((name) => fileStore.readBytes(`${IMAGE_DIRECTORY}/${name}`)));
  return contents.map((bytes) => JSON.parse(Buffer.from(bytes).toString()));
}

test('saved photos are at most 1024 px on their longest side, at 80% quality', async () => {
  await pickPhotos([createFakePhoto(3000, 4000), createFakePhoto(400, 300)]);
  await pressControl('Save product');
  await expectText('Jaggery saved');
  expect(await readImageFiles()).toEqual([
    { width: 768, height: 1024, quality: 0.8 },
    { width: 400, height: 300, quality: 0.8 },
  ]);
});

test('a product takes at most five photos', async () => {
  await pickPhotos(Array.from({ length: 6 }, () => createFakePhoto(100, 100)));
  await expectText(/can have 5 photos/);
  expect(await readImageFiles()).toHaveLength(5);
});

test('leaving without saving deletes the new photo', async () => {
  await pickPhotos([createFakePhoto(100, 100)]);
  await pressControl('Close');
  await pressControl('Leave without saving');
  await waitFor(async () => expect(await readImageFiles()).toEqual([]));
});

test('the form and the photo return after Android ends the app behind the camera', async () => {
  phone.services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressControl('Camera');
  phone.services.photoPicker.photosToPick.push(createFakePhoto(100, 100));
  await phone.launchApp();
  await unlockApp();
  await expectLabel('Photo 1');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jaggery');
});

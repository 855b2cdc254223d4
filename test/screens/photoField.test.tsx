import { screen } from '@testing-library/react-native';
import { CAMERA_PICTURES, GALLERY_PICTURES } from '../../dev/artwork/pictures';
import { TOM } from '../../dev/presets/people';
import { renderContactEditor } from '../support/settingsScreens';

type EditorPhone = Awaited<ReturnType<typeof renderContactEditor>>;

/** Decodes the description that `headlessImageCodec` writes in place of pixels. */
function readSavedCrop(phone: EditorPhone) {
  const dataUri = phone.getState().photos[phone.findStoredContact(TOM.name).photoUri];
  return JSON.parse(/{.*}/.exec(Buffer.from(dataUri.split(',')[1], 'base64').toString())[0]);
}

async function pickFromGallery(phone: EditorPhone, uri: string | null): Promise<void> {
  await phone.tapButtons('Gallery');
  await phone.answerPrompt('gallery', uri);
}

test('the buttons zoom and move the saved region', async () => {
  const phone = await renderContactEditor(TOM.name);
  await pickFromGallery(phone, GALLERY_PICTURES.couple);
  await phone.tapButtons('Bigger', 'Right', 'Down', 'Done', 'Save');
  expect(readSavedCrop(phone)).toEqual({ uri: GALLERY_PICTURES.couple, x: 332, y: 0, size: 720 });
});

test('the photo comes from the camera that was selected', async () => {
  const phone = await renderContactEditor(TOM.name);
  await phone.tapButtons('Camera', 'Flip to the other camera', 'Take photo', 'Done', 'Save');
  expect(readSavedCrop(phone).uri).toBe(CAMERA_PICTURES.front);
});

test('Back from the crop of a camera photo returns to the camera', async () => {
  const phone = await renderContactEditor(TOM.name);
  await phone.tapButtons('Camera', 'Take photo', 'Back');
  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('the Home key closes the camera and the crop', async () => {
  const phone = await renderContactEditor(TOM.name);
  await phone.tapControl('radio', 'Not on Home');
  await phone.tapButtons('Camera', 'Take photo');
  await phone.pressHome();
  await phone.tapButtons('Keep editing');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('the camera is not mounted without its permission', async () => {
  const phone = await renderContactEditor(TOM.name, { state: { permissions: { camera: false } } });
  await phone.tapButtons('Camera');
  await phone.answerPrompt('permission', 'deny');
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

test('a phone without a camera says to use the gallery', async () => {
  const phone = await renderContactEditor(TOM.name, { state: { hasCamera: false } });
  await phone.tapButtons('Camera');
  expect(screen.getByText(/go back and use Gallery/)).toBeOnTheScreen();
});

test('a cancelled picker keeps the photo', async () => {
  const phone = await renderContactEditor(TOM.name);
  await pickFromGallery(phone, null);
  await phone.tapButtons('Save');
  expect(phone.findStoredContact(TOM.name).photoUri).toBe('tom.jpg');
});

test('a picture that cannot be decoded is reported', async () => {
  const phone = await renderContactEditor(TOM.name);
  await pickFromGallery(phone, 'data:image/jpeg;base64,AAAA');
  expect(screen.getByText('That picture did not open')).toBeOnTheScreen();
});

test('a crop that fails to save can be saved again', async () => {
  const phone = await renderContactEditor(TOM.name);
  await phone.injectFault({ method: 'photos.saveCrop', effect: 'reject', callCount: 1 });
  await pickFromGallery(phone, GALLERY_PICTURES.square);
  await phone.tapButtons('Done');
  expect(screen.getByText(/The photo was not saved/)).toBeOnTheScreen();

  await phone.tapButtons('Done', 'Save');
  expect(readSavedCrop(phone).uri).toBe(GALLERY_PICTURES.square);
});

test('a photo can be removed', async () => {
  const phone = await renderContactEditor(TOM.name);
  await phone.tapButtons('Remove photo', 'Remove', 'Save');
  expect(phone.findStoredContact(TOM.name).photoUri).toBeNull();
});

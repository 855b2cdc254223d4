import { screen } from '@testing-library/react-native';
import { CAMERA_PICTURES, GALLERY_PICTURES } from '../../dev/artwork/pictures';
import { TOM } from '../../dev/presets/people';
import { openContactEditor } from '../support/contactEditor';

type EditorPhone = Awaited<ReturnType<typeof openContactEditor>>;

/** Decodes the description that `headlessImageCodec` writes in place of pixels. */
function readSavedCrop(phone: EditorPhone) {
  const dataUri = phone.getState().photos[phone.findStoredContact(TOM.name).photoUri];
  return JSON.parse(/{.*}/.exec(Buffer.from(dataUri.split(',')[1], 'base64').toString())[0]);
}

async function pickFromGallery(phone: EditorPhone, uri: string | null): Promise<void> {
  await phone.tapButton('Gallery');
  await phone.answerPrompt('gallery', uri);
}

async function tapButtons(phone: EditorPhone, labels: string[]): Promise<void> {
  for (const label of labels) {
    await phone.tapButton(label);
  }
}

test('the buttons zoom and move the saved region', async () => {
  const phone = await openContactEditor(TOM.name);
  await pickFromGallery(phone, GALLERY_PICTURES.couple);
  await tapButtons(phone, ['Bigger', 'Right', 'Down', 'Done', 'Save']);
  expect(readSavedCrop(phone)).toEqual({ uri: GALLERY_PICTURES.couple, x: 332, y: 0, size: 720 });
});

test('the photo comes from the camera that was selected', async () => {
  const phone = await openContactEditor(TOM.name);
  await tapButtons(phone, ['Camera', 'Flip to the other camera', 'Take photo', 'Done', 'Save']);
  expect(readSavedCrop(phone).uri).toBe(CAMERA_PICTURES.front);
});

test('Back from the crop of a camera photo returns to the camera', async () => {
  const phone = await openContactEditor(TOM.name);
  await tapButtons(phone, ['Camera', 'Take photo', 'Back']);
  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('the Home key closes the camera and the crop', async () => {
  const phone = await openContactEditor(TOM.name);
  await tapButtons(phone, ['Not on Home', 'Camera', 'Take photo']);
  await phone.pressHome();
  await phone.tapButton('Keep editing');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('the camera is not mounted without its permission', async () => {
  const phone = await openContactEditor(TOM.name, { state: { permissions: { camera: false } } });
  await phone.tapButton('Camera');
  await phone.answerPrompt('permission', 'deny');
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

test('a phone without a camera says to use the gallery', async () => {
  const phone = await openContactEditor(TOM.name, { state: { hasCamera: false } });
  await phone.tapButton('Camera');
  expect(screen.getByText(/go back and use Gallery/)).toBeOnTheScreen();
});

test('a cancelled picker keeps the photo', async () => {
  const phone = await openContactEditor(TOM.name);
  await pickFromGallery(phone, null);
  await phone.tapButton('Save');
  expect(phone.findStoredContact(TOM.name).photoUri).toBe('tom.jpg');
});

test('a picture that cannot be decoded is reported', async () => {
  const phone = await openContactEditor(TOM.name);
  await pickFromGallery(phone, 'data:image/jpeg;base64,AAAA');
  expect(screen.getByText('That picture did not open')).toBeOnTheScreen();
});

test('a crop that fails to save can be saved again', async () => {
  const phone = await openContactEditor(TOM.name);
  await phone.injectFault({ method: 'photos.saveCrop', effect: 'reject', callCount: 1 });
  await pickFromGallery(phone, GALLERY_PICTURES.square);
  await phone.tapButton('Done');
  expect(screen.getByText(/The photo was not saved/)).toBeOnTheScreen();

  await tapButtons(phone, ['Done', 'Save']);
  expect(readSavedCrop(phone).uri).toBe(GALLERY_PICTURES.square);
});

test('a photo can be removed', async () => {
  const phone = await openContactEditor(TOM.name);
  await tapButtons(phone, ['Remove photo', 'Remove', 'Save']);
  expect(phone.findStoredContact(TOM.name).photoUri).toBeNull();
});

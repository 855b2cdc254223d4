import { createPhotoLibrary } from '../../src/native/photoLibrary';
import NativePhotos from '../../src/native/specs/NativePhotos';

jest.mock('../../src/native/specs/NativePhotos', () => ({
  getDirectoryUri: () => 'file:///data/photos',
  importImage: async uri => ({ uri: `copy of ${uri}`, width: 800, height: 600 }),
  pickImage: jest.fn(),
  saveCrop: jest.fn(),
}));

const photos = createPhotoLibrary();

test('copies a picked image while its URI is readable', async () => {
  NativePhotos.pickImage.mockResolvedValue('content://media/1');
  expect(await photos.pickFromGallery()).toMatchObject({ uri: 'copy of content://media/1' });
});

test('resolves null when the picker is cancelled', async () => {
  NativePhotos.pickImage.mockResolvedValue(null);
  expect(await photos.pickFromGallery()).toBeNull();
});

test.each([
  [{ x: 10.2, y: 20.7, size: 300.4 }, [10, 21, 300]],
  [{ x: 499.5, y: 299.5, size: 300.5 }, [499, 299, 301]],
  [{ x: -1, y: -1, size: 601 }, [0, 0, 600]],
])('rounds the crop %j to whole pixels inside the image', (region, expected) => {
  photos.saveCrop({ uri: 'file:///source.jpg', width: 800, height: 600 }, region);
  expect(NativePhotos.saveCrop).toHaveBeenLastCalledWith('file:///source.jpg', ...expected, 512);
});

test('encodes the file name in a photo URI', () => {
  expect(photos.getUri('a b#.jpg')).toBe('file:///data/photos/a%20b%23.jpg');
});

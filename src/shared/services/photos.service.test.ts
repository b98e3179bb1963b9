import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phonePhotos } from './photos.service';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('a photo from the camera comes with its size', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', fileSize: 1200 }] });

  expect(await phonePhotos.pick('camera')).toEqual({
    uri: 'file:///a.jpg',
    byteCount: 1200,
  });
});

test('cancelling gives no photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await phonePhotos.pick('library')).toBeNull();
});

test('an error code, which the picker resolves with, is thrown', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(phonePhotos.pick('camera')).rejects.toThrow(
    'camera_unavailable',
  );
});

test('a file that the phone has deleted reads as gone', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));

  expect(await phonePhotos.read('file:///a.jpg')).toBeNull();
});

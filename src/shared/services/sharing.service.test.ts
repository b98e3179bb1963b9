import Share from 'react-native-share';
import { phoneSharing } from './sharing.service';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const optionsFor = async text => {
  await phoneSharing.shareFile({
    name: 'copy.html',
    mimeType: 'text/html',
    text,
  });
  return Share.open.mock.lastCall[0];
};

test('text is shared as a named UTF-8 file', async () => {
  expect(await optionsFor('Zoë')).toMatchObject({
    urls: ['data:text/html;base64,Wm/Dqw=='],
    filenames: ['copy.html'],
  });
});

test('the file stays out of Android’s external storage', async () => {
  expect(await optionsFor('')).toMatchObject({ useInternalStorage: true });
});

test('closing the share sheet is not a failure', async () => {
  expect(await optionsFor('')).toMatchObject({ failOnCancel: false });
});

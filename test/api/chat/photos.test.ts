import { MAX_PHOTO_BYTES } from '@andante/contract/photos';
import sharp from 'sharp';
import { forgetUnsentPhotos, UPLOADS } from '../../../server/src/photos/photos';
import {
  blankImage,
  forward,
  requestRefill,
  say,
  upload,
} from '../../support/chat';
import type { Person } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member: Person;

beforeEach(async () => {
  member = await clinic.member();
});

const sendPhoto = async (bytes?: Buffer) => {
  const { photoId } = await upload(member, bytes);
  await say(member, '', { photoId });
  return photoId;
};

const fetchPhoto = (person: Person, photoId: string, size = 'large') =>
  person.get(`/photos/${photoId}`, { size });
const describePhoto = async (photoId: string, size?: string) =>
  sharp((await fetchPhoto(member, photoId, size)).body).metadata();

describe('an upload', () => {
  test('loses its location data', async () => {
    const located = blankImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 39/1 9/1' },
    });

    const photoId = await sendPhoto(await located.jpeg().toBuffer());

    expect((await describePhoto(photoId)).exif).toBeUndefined();
  });

  test('stays upright', async () => {
    const sideways = blankImage(40, 30).withMetadata({ orientation: 6 });

    const photoId = await sendPhoto(await sideways.jpeg().toBuffer());

    expect(await describePhoto(photoId)).toMatchObject({
      width: 30,
      height: 40,
    });
  });

  test('of a PNG that claims to be a JPEG gets a small JPEG copy', async () => {
    const photoId = await sendPhoto(
      await blankImage(1280, 960).png().toBuffer(),
    );

    expect(await describePhoto(photoId, 'small')).toMatchObject({
      format: 'jpeg',
      width: 640,
    });
  });

  test.each([
    ['text', async () => Buffer.from('not a photo')],
    [
      'a drawing',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'half a JPEG',
      async () =>
        (await blankImage(900, 900).jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])('of %s is refused', async (_kind, makeBytes) => {
    expect(await upload(member, await makeBytes())).toMatchObject({
      status: 400,
      body: { code: 'unreadable_photo' },
    });
  });

  test('of nothing is refused', async () => {
    expect((await upload(member, Buffer.alloc(0))).status).toBe(400);
  });

  test.each([
    [MAX_PHOTO_BYTES, 200],
    [MAX_PHOTO_BYTES + 1, 413],
  ])('of %d bytes answers %d', async (length, status) => {
    const padded = Buffer.concat(
      [await blankImage().jpeg().toBuffer()],
      length,
    );

    expect((await upload(member, padded)).status).toBe(status);
  });

  test('that is small on disk but huge in pixels is refused', async () => {
    const answer = await upload(
      member,
      await blankImage(7200, 7200).jpeg().toBuffer(),
    );

    expect(answer.body.message).toBe('Send a photo of 50 megapixels or fewer.');
  });

  test('past the rate limit is refused', async () => {
    await Promise.all(
      Array.from({ length: UPLOADS.times }, () => upload(member)),
    );

    expect((await upload(member)).status).toBe(429);
  });

  test('is deleted after a day unless a message or a refill carries it', async () => {
    const inMessage = await sendPhoto();
    const { photoId: inRefill } = await upload(member);
    await requestRefill(member, { photoId: inRefill });
    await upload(member);

    clinic.clock.advance({ hours: 25 });
    await forgetUnsentPhotos(clinic.context);

    const kept = await clinic.db.selectFrom('photos').select('id').execute();
    expect(kept.map(photo => photo.id).sort()).toEqual(
      [inMessage, inRefill].sort(),
    );
  });
});

describe('who may see a photo', () => {
  test.each([
    ['coordinator', 200],
    ['member', 404],
    ['editor', 404],
  ] as const)(
    'another %s gets %d for a message’s photo',
    async (role, status) => {
      expect(
        (await fetchPhoto(await clinic[role](), await sendPhoto())).status,
      ).toBe(status);
    },
  );

  test('the member’s own provider can’t see a message’s photo', async () => {
    const { provider } = await clinic.bookedVisit({ member });

    expect((await fetchPhoto(provider, await sendPhoto())).status).toBe(404);
  });

  test('of two prescribers, only the one with the refill sees its label', async () => {
    const [chosen, other] = [await clinic.provider(), await clinic.provider()];
    const { photoId } = await upload(member);

    await forward(
      await clinic.coordinator(),
      await requestRefill(member, { photoId }),
      chosen,
    );

    expect([
      await fetchPhoto(chosen, photoId),
      await fetchPhoto(other, photoId),
    ]).toMatchObject([{ status: 200 }, { status: 404 }]);
  });

  test('someone else’s photo can’t be put in one’s own message', async () => {
    const answer = await say(await clinic.member(), '', {
      photoId: await sendPhoto(),
    });

    expect(answer.status).toBe(400);
  });
});

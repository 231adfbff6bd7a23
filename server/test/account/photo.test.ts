import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { RULES } from '../../src/config/rules.js';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import { createAcceptedRide, createOnlineDriver, createPassenger } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';
import { createImage, setPhoto, uploadPhoto } from './support.js';

const server = useTestServer();

async function uploadAndDownload(content) {
  const passenger = await createPassenger(server);
  const { photoUrl } = await expectSuccess(uploadPhoto(passenger, content));
  return expectSuccess(passenger.get(photoUrl));
}

async function createJpegOfLength(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test('re-encodes a PNG as a square JPEG', async () => {
  const stored = await uploadAndDownload(await createImage().png().toBuffer());

  const { format, width, height } = await sharp(stored).metadata();
  assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 512, height: 512 });
});

test('strips EXIF, including its GPS tags', async () => {
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 24/1 42/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(content).metadata()).exif);

  const stored = await uploadAndDownload(content);

  assert.equal((await sharp(stored).metadata()).exif, undefined);
});

test('accepts a file of 10 MB and refuses one byte more', async () => {
  const passenger = await createPassenger(server);

  await expectSuccess(uploadPhoto(passenger, await createJpegOfLength(RULES.maxImageBytes)));
  await expectRefusal(
    uploadPhoto(passenger, await createJpegOfLength(RULES.maxImageBytes + 1)),
    413,
    'image_too_large',
  );
});

test('keeps the previous photo when the new file is not an image', async () => {
  const passenger = await createPassenger(server);
  const photoUrl = await setPhoto(passenger);

  await expectRefusal(uploadPhoto(passenger, 'not an image'), 422, 'image_invalid');

  await expectSuccess(passenger.get(photoUrl));
});

test('shows a photo to the other party of a trip and not to a stranger', async () => {
  const passenger = await createPassenger(server);
  const photoUrl = await setPhoto(passenger);
  const { driver } = await createAcceptedRide(server, { passenger });

  await expectSuccess(driver.get(photoUrl));
  await expectRefusal((await createPassenger(server)).get(photoUrl), 404, 'not_found');
});

test('sends an approved driver to review after a new photo', async () => {
  const driver = await createOnlineDriver(server);

  await setPhoto(driver);

  assert.equal((await expectSuccess(driver.get('/me'))).driver.applicationStatus, 'submitted');
});

test('keeps a driver approved when the same photo is uploaded again', async () => {
  const driver = await createOnlineDriver(server);
  await setPhoto(driver);
  await server.context.database.DriverProfile.update(
    { applicationStatus: 'approved' },
    { where: { userId: driver.id } },
  );

  await setPhoto(driver);

  assert.equal((await expectSuccess(driver.get('/me'))).driver.applicationStatus, 'approved');
});

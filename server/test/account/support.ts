import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createClient, expectSuccess } from '../support/clients.js';

export function createImage(background = 'green') {
  return sharp({ create: { width: 800, height: 600, channels: 3, background } });
}

export function uploadPhoto(client, content) {
  const form = new FormData();
  form.append('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  return client.put('/me/photo', form);
}

/** Uploads a photo and returns its URL. */
export async function setPhoto(client, background?) {
  const content = await createImage(background).jpeg().toBuffer();
  return (await expectSuccess(uploadPhoto(client, content))).photoUrl;
}

/** Signs in through the code routes, as a phone does. */
export async function signInWithCode(server, phone) {
  const anonymous = createClient(server);
  server.clock.advance(30);
  await expectSuccess(anonymous.post('/auth/request-code', { phone }));
  const code = server.senders.codesByPhone.get(phone);
  const { token, account } = await expectSuccess(anonymous.post('/auth/verify', { phone, code }));
  return { ...createClient(server, token), id: account.id, account };
}

export function suspendUser(server, id, suspensionReason = 'Agredió a una persona.') {
  return server.context.database.User.update(
    { status: 'suspended', suspensionReason },
    { where: { id } },
  );
}

export function storeChatMessage(server, tripId, senderId, text = 'Ya llegué') {
  return server.context.database.ChatMessage.create({
    id: randomUUID(),
    tripId,
    senderId,
    text,
    createdAt: server.clock.now(),
  });
}

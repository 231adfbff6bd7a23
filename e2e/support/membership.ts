import type { Page } from '@playwright/test';
import { expect, pressButton } from './fixtures';
import { createAcceptedRide, DRIVER } from './rides';

export const NEW_DRIVER = { ...DRIVER, applicationStatus: null };
export const UNSUBSCRIBED_DRIVER = { ...DRIVER, isSubscribed: false };

export function createAgent(server) {
  return server.createAccount({ role: 'agent', name: 'Sofía Vargas', gender: 'woman' });
}

export async function decideApplication(agent, driver, decision) {
  const { application } = await agent.api('GET', `/support/people/${driver.account.id}`);
  await agent.api('POST', `/support/applications/${driver.account.id}/decision`, {
    revision: application.revision,
    ...decision,
  });
}

export async function changeSettings(agent, getChanges) {
  const settings = await agent.api('GET', '/support/settings');
  await agent.api('PATCH', '/support/settings', getChanges(settings));
}

/** Drives a trip to its end through the API and records its payment. */
export async function completePaidTrip(server, driver, status = 'collected') {
  const ride = await createAcceptedRide(server, { driver });
  await ride.start();
  const { id, fare } = await ride.complete();
  await driver.api('POST', `/trips/${id}/payment`, { status, cashCollectedMxn: fare.totalMxn });
}

/** Picks `buffer` from the library, on the card of the document called `title`. */
export async function choosePhoto(page: Page, title: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('group', { name: title }).getByRole('button').nth(1).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadPhoto(page: Page, title: string, buffer?: Buffer) {
  await choosePhoto(page, title, buffer ?? (await page.screenshot({ type: 'jpeg' })));
  await expect(page.getByRole('group', { name: title }).getByRole('img').first()).toBeVisible();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

/** Waits for the step called `nextTitle`, so that a second press cannot land on the same step. */
export async function continueTo(page: Page, nextTitle: string, label = 'Continue') {
  await pressButton(page, label);
  await expect(page.getByRole('heading', { name: nextTitle })).toBeVisible();
}

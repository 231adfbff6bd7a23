import { readFile } from 'node:fs/promises';
import { expect, pressButton, test } from './support/fixtures';
import { changeSettings, completePaidTrip, createAgent } from './support/membership';
import { DRIVER } from './support/rides';

/** The demo city's trip is shorter than the spec's, so a minimum fare brings it to 136 MXN. */
async function openEarningsAfterTrip(server, openApp) {
  await changeSettings(await createAgent(server), ({ tariff }) => ({
    tariff: { ...tariff, minimumCentavos: 13_600 },
  }));
  const driver = await server.createAccount(DRIVER);
  await completePaidTrip(server, driver);
  const page = await openApp({ session: driver });
  await pressButton(page, 'Today: $136 from 1 trip');
  return page;
}

test('acceptance 9: a trip with a fare of 136 MXN shows in earnings with no deduction', async ({
  server,
  openApp,
}) => {
  const page = await openEarningsAfterTrip(server, openApp);

  await expect(page.getByRole('button', { name: /→/ })).toContainText('$136');
  await expect(page.getByText('1 trip · all yours').locator('..')).toContainText('$136');
  await expect(page.getByText(/commission|fee|deduction|-\$/i)).toHaveCount(0);
});

test('the shared CSV file starts with a UTF-8 byte order mark', async ({ server, openApp }) => {
  const page = await openEarningsAfterTrip(server, openApp);
  await page.getByRole('tab', { name: 'Month' }).click();
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export month (CSV)');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Date",.*\r\n.*,136,"Completed",136\r\n$/);
});

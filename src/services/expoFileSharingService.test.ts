import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFileSharingService } from './expoFileSharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv() {
  await expoFileSharingService.shareFile({
    name: 'enero.csv',
    mimeType: 'text/csv',
    text: 'Juárez,136',
  });
  return new File(shareAsync.mock.calls[0][0]);
}

test('shares a file that holds the text', async () => {
  expect(await (await shareCsv()).text()).toBe('Juárez,136');
});

test('deletes a shared file with the cached files', async () => {
  const file = await shareCsv();

  expoFileSharingService.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

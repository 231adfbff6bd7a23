import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharingService } from './FileSharingService';

const SHARED_DIRECTORY_NAME = 'shared';
const IMAGE_PICKER_DIRECTORY_NAME = 'ImagePicker';

export const expoFileSharingService: FileSharingService = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, IMAGE_PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

import type { FileSharingService } from '../../src/services/FileSharingService';

/** Downloads the file, because a desktop browser has no share sheet. */
export const downloadFileSharingService: FileSharingService = {
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  // A download leaves no copy in the page.
  deleteCachedFiles: () => undefined,
};

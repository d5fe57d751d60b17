import type { FileSharer } from './types';

let lastUrl = '';

async function clear(): Promise<void> {
  URL.revokeObjectURL(lastUrl);
}

export const sharer: FileSharer = {
  clear,
  async share({ name, mimeType, text }) {
    await clear();
    lastUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './types';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

async function clear(): Promise<void> {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

export const sharer: FileSharer = {
  clear,
  // The file outlives the sheet, because the receiving app may read it later.
  async share({ name, mimeType, text }) {
    await clear();
    const file = new File(exportFolder(), name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

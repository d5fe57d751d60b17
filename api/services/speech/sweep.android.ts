import { Paths } from 'expo-file-system';

/** Deletes the empty file that the speech library leaves in the cache for each run. */
export function sweepAudioFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (/^temp_.+\.pcm$/.test(entry.name)) entry.delete();
    }
  } catch {
    // Android may clear the cache at the same moment. What is left goes in the next sweep.
  }
}

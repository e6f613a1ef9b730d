import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/lib/time';

import type { FileService } from '../files';

/** On Android the share sheet can close before the receiving app has read the file. */
const ANDROID_DELETION_DELAY_MS = 10 * MINUTE_MS;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry does not exist, or it stays in a private directory that the OS clears.
  }
}

function deleteTemporaryFiles(): void {
  clearTimeout(deletionTimer);
  deleteTemporaryEntry(getExportDirectory());
}

export const deviceFiles: FileService = {
  deleteTemporaryFiles,

  shareJsonFile: async (fileName, text) => {
    deleteTemporaryFiles();
    const file = new File(getExportDirectory(), fileName);
    try {
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      if (Platform.OS === 'android')
        deletionTimer = setTimeout(deleteTemporaryFiles, ANDROID_DELETION_DELAY_MS);
      else deleteTemporaryFiles();
    }
  },

  pickFile: async () => {
    // No MIME filter: messengers and drives often save JSON as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) return null;
    return {
      byteCount: file.size,
      readText: () => file.text(),
      // iOS returns a copy, and Android the user's original file.
      release: () => {
        if (Platform.OS === 'ios') deleteTemporaryEntry(file);
      },
    };
  },
};

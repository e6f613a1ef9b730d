import type { FileService } from '@/services/files';

export type FileStandIn = FileService & {
  sharedFiles: { fileName: string; text: string }[];
  /** The text of the file that the user picks. When null, the last shared file is picked, if there is one. */
  pickedText: string | null;
  /** Overrides the picked file's size. */
  pickedByteCount?: number;
};

export function createFileStandIn(): FileStandIn {
  const standIn: FileStandIn = {
    sharedFiles: [],
    pickedText: null,
    shareJsonFile: async (fileName, text) => {
      standIn.sharedFiles.push({ fileName, text });
    },
    pickFile: async () => {
      const text = standIn.pickedText ?? standIn.sharedFiles.at(-1)?.text;
      if (text === undefined) return null;
      return {
        byteCount: standIn.pickedByteCount ?? text.length,
        readText: async () => text,
        release: () => undefined,
      };
    },
    deleteTemporaryFiles: () => undefined,
  };
  return standIn;
}

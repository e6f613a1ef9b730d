export type PickedFile = {
  byteCount: number;
  readText: () => Promise<string>;
  /** Deletes the copy that the OS made for the app, if it made one. The user's file is not touched. */
  release: () => void;
};

export type FileService = {
  /** Opens the share sheet for a temporary JSON file, and resolves when the sheet closes. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the files that `shareJsonFile` has not deleted yet. Never throws. */
  deleteTemporaryFiles: () => void;
};

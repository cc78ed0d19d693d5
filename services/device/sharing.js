import { shareAsync } from 'expo-sharing'

export function createSharing(fileSystem) {
  return {
    /** Opens the share sheet. It resolves in the same way when the sheet is cancelled. */
    shareFile: (path, { mimeType, dialogTitle }) =>
      shareAsync(fileSystem.getUri(path), { mimeType, dialogTitle }),
  }
}

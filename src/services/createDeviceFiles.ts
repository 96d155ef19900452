import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, PickedFile } from './Services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportDirectory(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
}

/** The receiving app may read a file after the share sheet closes, so only the next export deletes it. */
function prepareExportFile(fileName: string): File {
  deleteExportDirectory();
  const exportDirectory = getExportDirectory();
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers label JSON as application/json, text/plain or application/octet-stream, among others.
  const selection = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (selection.canceled) {
    return null;
  }
  const file = selection.result;
  return { sizeBytes: file.size, readText: () => file.text() };
}

export function createDeviceFiles(): Files {
  return {
    shareJson: async (fileName, json) => {
      const file = prepareExportFile(fileName);
      file.create();
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    sharePng: async (fileName, sourceUri) => {
      const file = prepareExportFile(fileName);
      await new File(sourceUri).copy(file);
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
    pickFile,
    // The deletion is synchronous; `then` turns its exception into a rejection.
    deleteExportedFiles: () => Promise.resolve().then(deleteExportDirectory),
  };
}

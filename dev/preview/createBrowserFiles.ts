import type { Files, PickedFile } from '@/services/Services';

import { measureStandIn } from './measureStandIn';

function downloadBlob(fileName: string, blob: Blob): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? { sizeBytes: file.size, readText: () => measureStandIn(() => file.text()) } : null,
      );
    });
    input.click();
  });
}

/** Sharing a file downloads it, and picking one opens the browser's file chooser. */
export function createBrowserFiles(): Files {
  return {
    shareJson: (fileName, json) =>
      measureStandIn(() => downloadBlob(fileName, new Blob([json], { type: 'application/json' }))),
    sharePng: (fileName, sourceUri) =>
      measureStandIn(async () => downloadBlob(fileName, await (await fetch(sourceUri)).blob())),
    pickFile,
    deleteExportedFiles: () => Promise.resolve(),
  };
}

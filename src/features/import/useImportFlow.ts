import { useRef, useState } from 'react';

import { runAfterPaint } from '@/components/runAfterPaint';
import type { ImportError } from '@/domain/transfer/importError';
import type { DataSummary } from '@/domain/transfer/planImport';
import type { ImportPreview } from '@/state/createDataActions';
import { useActions, useServices } from '@/state/runtimeContext';

export type ImportStep =
  | { kind: 'intro' }
  | { kind: 'reading' }
  | { kind: 'preview'; preview: ImportPreview }
  | { kind: 'importing'; preview: ImportPreview }
  | { kind: 'done'; additions: DataSummary }
  | { kind: 'failed'; error: ImportError };

interface ImportFlow {
  step: ImportStep;
  chooseFile: () => void;
  confirmImport: (preview: ImportPreview) => void;
}

/** Parsing and merging block JavaScript, so each starts only after its spinner has been painted. */
export function useImportFlow(): ImportFlow {
  const { files } = useServices();
  const { previewImport, importData } = useActions();
  const [step, setStep] = useState<ImportStep>({ kind: 'intro' });
  // A second tap can arrive before the disabled button has rendered.
  const isBusyRef = useRef(false);

  async function runStep(
    getNextStep: () => Promise<ImportStep>,
    error: ImportError,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setStep(await getNextStep().catch((): ImportStep => ({ kind: 'failed', error })));
    isBusyRef.current = false;
  }

  async function readFile(): Promise<ImportStep> {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return step;
    setStep({ kind: 'reading' });
    const result = await runAfterPaint(() => previewImport(pickedFile));
    return result.isValid
      ? { kind: 'preview', preview: result.value }
      : { kind: 'failed', error: result.error };
  }

  async function mergeFile(preview: ImportPreview): Promise<ImportStep> {
    setStep({ kind: 'importing', preview });
    return { kind: 'done', additions: await runAfterPaint(() => importData(preview.file)) };
  }

  return {
    step,
    chooseFile: () => void runStep(readFile, { kind: 'unreadable' }),
    confirmImport: (preview) => void runStep(() => mergeFile(preview), { kind: 'write_failed' }),
  };
}

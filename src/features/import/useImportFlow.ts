import { useState } from 'react';

import { runAfterPaint } from '@/components/runAfterPaint';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import type { ImportError } from '@/domain/transfer/importError';
import type { DataSummary } from '@/domain/transfer/summarizeData';
import type { ImportPreview } from '@/state/createDataActions';
import { useActions, useServices } from '@/state/runtimeContext';

export type ImportStep =
  | { kind: 'intro' }
  | { kind: 'reading' }
  | { kind: 'preview'; preview: ImportPreview }
  | { kind: 'importing'; preview: ImportPreview }
  | { kind: 'done'; additions: DataSummary }
  | { kind: 'refused'; error: ImportError }
  | { kind: 'unsaved'; preview: ImportPreview };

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
  const runExclusively = useExclusiveTask();

  function runStep(getNextStep: () => Promise<ImportStep>, failedStep: ImportStep): void {
    runExclusively(async () => setStep(await getNextStep().catch(() => failedStep)));
  }

  async function readFile(): Promise<ImportStep> {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return step;
    setStep({ kind: 'reading' });
    const result = await runAfterPaint(() => previewImport(pickedFile));
    return result.isValid
      ? { kind: 'preview', preview: result.value }
      : { kind: 'refused', error: result.error };
  }

  async function mergeFile(preview: ImportPreview): Promise<ImportStep> {
    setStep({ kind: 'importing', preview });
    return { kind: 'done', additions: await runAfterPaint(() => importData(preview.file)) };
  }

  return {
    step,
    chooseFile: () => runStep(readFile, { kind: 'refused', error: { kind: 'unreadable' } }),
    confirmImport: (preview) => runStep(() => mergeFile(preview), { kind: 'unsaved', preview }),
  };
}

import type { ReactElement } from 'react';

import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useImportFlow } from '../imports/useImportFlow';
import { DoneStep } from './import/DoneStep';
import { PickStep } from './import/PickStep';
import { PreviewStep } from './import/PreviewStep';
import { TransferStep } from './import/TransferStep';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { file, draft, result, isImporting, isPreviewing, uploadProgress } = flow;
  const hasChoices = draft !== null && Object.keys(draft.choices).length > 0;
  useDiscardPrompt(hasChoices && !result && !isImporting);

  if (result) return <DoneStep result={result} onPickFile={flow.pickFile} />;
  if (file && (isImporting || (isPreviewing && !draft))) {
    const phase = isImporting ? 'importing' : 'reading';
    return <TransferStep phase={phase} fileName={file.name} uploadProgress={uploadProgress} />;
  }
  return draft ? <PreviewStep draft={draft} flow={flow} /> : <PickStep flow={flow} />;
}

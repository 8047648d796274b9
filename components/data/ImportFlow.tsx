import { useCsvFile } from '@/hooks/data/useCsvFile';

import { ImportStart } from './ImportStart';
import { ImportSteps } from './ImportSteps';

export function ImportFlow() {
  const { file, errorMessage, chooseFile } = useCsvFile();
  if (!file) return <ImportStart errorMessage={errorMessage} onChooseFile={chooseFile} />;
  return <ImportSteps key={file.id} file={file} onChooseFile={chooseFile} />;
}

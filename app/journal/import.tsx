import { ImportStart } from '@/components/data/ImportStart';
import { ImportSteps } from '@/components/data/ImportSteps';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { strings } from '@/constants/i18n';
import { TABS } from '@/constants/tabs';
import { useCsvFile } from '@/hooks/data/useCsvFile';

export default function ImportRoute() {
  const { file, errorMessage, chooseFile } = useCsvFile();
  return (
    <InnerScreen title={strings.data.import.title} parentHref={TABS.journal.href}>
      {file ? (
        <ImportSteps key={file.id} file={file} onChooseFile={chooseFile} />
      ) : (
        <ImportStart errorMessage={errorMessage} onChooseFile={chooseFile} />
      )}
    </InnerScreen>
  );
}

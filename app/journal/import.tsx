import { ResourceStatus } from '@/components/common/ResourceStatus';
import { useDataModule } from '@/components/data/useDataModule';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { strings } from '@/constants/i18n';

export default function ImportRoute() {
  const dataModule = useDataModule();
  return (
    <InnerScreen title={strings.data.import.title} parentHref="/journal">
      <ResourceStatus resource={dataModule} />
      {dataModule.value && <dataModule.value.ImportFlow />}
    </InnerScreen>
  );
}

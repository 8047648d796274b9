import { router } from 'expo-router';

import { ActionRow } from '@/components/common/ActionRow';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { ResourceStatus } from '@/components/common/ResourceStatus';
import { useDataModule } from '@/components/data/useDataModule';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeading } from '@/components/layout/TabHeading';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { strings } from '@/constants/i18n';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useScrollReset } from '@/hooks/useScrollReset';

export default function ProfileRoute() {
  const dataModule = useDataModule();
  const { scrollRef, scrollToTop } = useScrollReset();
  const { form, isDirty, submitProfile } = useProfileForm(scrollToTop);

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <TabHeading title={strings.profile.title} subtitle={strings.profile.subtitle} />
        <ProfileFields form={form} />
        <ResourceStatus resource={dataModule} />
        <Deferred>{dataModule.value && <dataModule.value.DataSection />}</Deferred>
        <ActionRow
          isStandalone
          icon="information-circle-outline"
          title={strings.profile.about}
          subtitle={strings.profile.aboutHint}
          onPress={() => router.navigate('/about')}
        />
      </ScrollContent>
      <BottomBar>
        {isDirty && (
          <AppText variant="caption" color="caution" isCentered>
            {strings.profile.unsaved}
          </AppText>
        )}
        <Button label={strings.profile.save} onPress={submitProfile} />
      </BottomBar>
    </>
  );
}

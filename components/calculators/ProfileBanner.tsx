import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { strings } from '@/constants/i18n';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useAppStore } from '@/store/useAppStore';

type ProfileBannerProps = { hasUnsavedInput?: boolean };

function openProfile() {
  if (router.canDismiss()) router.dismissTo('/profile');
  else router.navigate('/profile');
}

export function ProfileBanner({ hasUnsavedInput = false }: ProfileBannerProps) {
  const [isAsking, setIsAsking] = useState(false);
  const hasProfile = useAppStore((state) => state.profile !== null);
  if (hasProfile) return null;

  return (
    <>
      <Touchable
        onPress={hasUnsavedInput ? () => setIsAsking(true) : openProfile}
        style={styles.banner}
      >
        <Icon name="person-circle-outline" color={colors.accentLight} />
        <AppText variant="captionBold" style={styles.text}>
          {strings.calculators.profileBanner}
        </AppText>
        <Icon name="chevron-forward" color={colors.accentLight} size={sizes.iconSmall} />
      </Touchable>
      {isAsking && (
        <DiscardDialog
          onDiscard={() => {
            setIsAsking(false);
            openProfile();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1 },
});

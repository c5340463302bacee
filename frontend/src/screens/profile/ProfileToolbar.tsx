import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProviderProfile } from '../../api/generated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import PhotoViewer from '../../components/PhotoViewer';
import Row from '../../components/Row';
import UserMenuButton from '../../components/safety/UserMenuButton';
import Touchable from '../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useSessionStore } from '../../store/sessionStore';
import { buildThreadParams } from '../chat/threadParams';

interface ProfileToolbarProps {
  provider: ProviderProfile;
  /** Transparent over the cover photo, and a titled bar once the content has scrolled. */
  isOpaque: boolean;
}

export default function ProfileToolbar({ provider, isOpaque }: ProfileToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.tiny;
  const isOwnProfile = useSessionStore((session) => session.accountId === provider.userId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <Row style={[styles.toolbar, { paddingTop }, isOpaque && styles.opaque]}>
      <IconButton
        icon="chevron-back"
        backgroundColor="scrim"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText variant="heading" numberOfLines={1} grows>
        {isOpaque && provider.name}
      </AppText>
      {provider.photos.length > 0 && !isOpaque && (
        <Touchable
          aria-label={t('profile.viewPhotos')}
          onPress={() => setIsViewerOpen(true)}
          style={styles.photosButton}
        >
          <Icon name="images-outline" size={20} />
          <AppText variant="captionStrong">{provider.photos.length}</AppText>
        </Touchable>
      )}
      {!isOwnProfile && (
        <>
          <IconButton
            icon="chatbubble-outline"
            size={22}
            backgroundColor="scrim"
            label={t('chat.message')}
            onPress={() => navigation.navigate('Thread', buildThreadParams(provider))}
          />
          <UserMenuButton userId={provider.userId} name={provider.name} backgroundColor="scrim" />
        </>
      )}
      {isViewerOpen && (
        <PhotoViewer photos={provider.photos} onClose={() => setIsViewerOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.compact,
    paddingBottom: spacing.tiny,
  },
  opaque: { backgroundColor: colors.backgroundBase },
  photosButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});

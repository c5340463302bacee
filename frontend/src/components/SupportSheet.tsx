import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useConfigurationQuery } from '../queries/configuration';
import ActionButton from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Notice from './Notice';
import QueryView from './QueryView';
import { BlocksSkeleton } from './Skeleton';

export default function SupportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const configurationQuery = useConfigurationQuery();
  const composeMutation = useMutation({
    mutationFn: (address: string) => Linking.openURL(`mailto:${address}`),
  });

  return (
    <BottomSheet title={t('me.contactSupport')} onClose={onClose}>
      <QueryView
        query={configurationQuery}
        skeleton={<BlocksSkeleton heights={[140]} isPadded={false} />}
        isCompact
      >
        {({ supportEmail }) => (
          <>
            <AppText color="contentSecondary">{t('me.supportMessage')}</AppText>
            <AppText variant="heading" selectable>
              {supportEmail}
            </AppText>
            {composeMutation.isError && (
              <Notice tone="warning" icon="alert-circle" message={t('me.noMailApp')} />
            )}
            <ActionButton
              icon="mail-outline"
              label={t('me.writeEmail')}
              onPress={() => composeMutation.mutate(supportEmail)}
            />
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}

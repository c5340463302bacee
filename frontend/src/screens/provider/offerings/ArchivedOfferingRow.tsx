import { useTranslation } from 'react-i18next';

import LinkButton from '../../../components/LinkButton';
import ListRow from '../../../components/ListRow';
import { showToast } from '../../../components/ToastHost';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSetOfferingActiveMutation } from '../../../queries/business';
import type { OwnOffering } from '../ownOfferings';

export default function ArchivedOfferingRow({ offering }: { offering: OwnOffering }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();
  const activeMutation = useSetOfferingActiveMutation(offering.id);

  return (
    <ListRow
      icon="archive-outline"
      color="contentSecondary"
      title={offering.name}
      accessory={
        <LinkButton
          label={t('offerings.restore')}
          disabled={!isOnline || activeMutation.isPending}
          onPress={() =>
            activeMutation.mutate(true, {
              onError: (error) => showToast('error', formatError(error)),
            })
          }
        />
      }
    />
  );
}

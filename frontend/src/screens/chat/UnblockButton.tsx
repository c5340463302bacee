import { useTranslation } from 'react-i18next';

import type { Peer } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import { showToast } from '../../components/ToastHost';
import { useFormatters } from '../../i18n/useFormatters';
import { useSetBlockedMutation } from '../../queries/safety';

export default function UnblockButton({ peer }: { peer: Peer }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const blockMutation = useSetBlockedMutation(peer.id);

  return (
    <ActionButton
      isCompact
      variant="tonal"
      label={t('safety.unblock')}
      isLoading={blockMutation.isPending}
      onPress={() =>
        blockMutation.mutate(false, { onError: (error) => showToast('error', formatError(error)) })
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { ThreadResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import UnblockButton from './UnblockButton';

/** Replaces the composer when the two users cannot exchange messages. */
export default function ClosedThreadBar({ thread }: { thread: ThreadResponse }) {
  const { t } = useTranslation();
  const { peer, isPeerBlocked } = thread;

  return (
    <ActionBar>
      <AppText variant="caption" color="contentSecondary" align="center">
        {isPeerBlocked
          ? t('safety.blocked', { name: peer.name })
          : t('errors.messaging_not_allowed')}
      </AppText>
      {isPeerBlocked && <UnblockButton peer={peer} />}
    </ActionBar>
  );
}

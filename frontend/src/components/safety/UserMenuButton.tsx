import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import { useThreadQuery } from '../../queries/chat';
import { useSetBlockedMutation } from '../../queries/safety';
import BottomSheet from '../BottomSheet';
import Column from '../Column';
import ConfirmSheet from '../ConfirmSheet';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import { showToast } from '../ToastHost';
import ReportSheet from './ReportSheet';

interface UserMenuProps {
  userId: string;
  name: string;
}

/** Opens the sheet that reports, blocks or unblocks another user. */
export default function UserMenuButton({
  backgroundColor,
  ...user
}: UserMenuProps & { backgroundColor?: ColorName }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        backgroundColor={backgroundColor}
        label={t('safety.reportOrBlock')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UserMenuSheet {...user} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function UserMenuSheet({ userId, name, onClose }: UserMenuProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isBlocked = useThreadQuery(userId).data?.isPeerBlocked;
  const blockMutation = useSetBlockedMutation(userId);
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');

  function setBlocked(shouldBlock: boolean) {
    blockMutation.mutate(shouldBlock, {
      onSuccess: () => {
        onClose();
        showToast('success', t(shouldBlock ? 'safety.blocked' : 'safety.unblocked', { name }));
      },
    });
  }

  if (step === 'report') {
    return (
      <ReportSheet
        title={t('safety.reportProfile')}
        targetType="profile"
        targetId={userId}
        onClose={onClose}
      />
    );
  }
  if (step === 'block') {
    return (
      <ConfirmSheet
        title={t('safety.blockTitle', { name })}
        message={t('safety.blockEffects')}
        error={blockMutation.error}
        action={{
          label: t('safety.block'),
          variant: 'destructive',
          isLoading: blockMutation.isPending,
          onPress: () => setBlocked(true),
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={name} onClose={onClose}>
      <ErrorNotice error={blockMutation.error} />
      <Column>
        <ListRow
          icon="flag-outline"
          title={t('safety.reportProfile')}
          onPress={() => setStep('report')}
        />
        <ListRow
          icon="ban-outline"
          color={isBlocked ? undefined : 'statusError'}
          title={t(isBlocked ? 'safety.unblock' : 'safety.block')}
          disabled={blockMutation.isPending}
          onPress={() => (isBlocked ? setBlocked(false) : setStep('block'))}
        />
      </Column>
    </BottomSheet>
  );
}

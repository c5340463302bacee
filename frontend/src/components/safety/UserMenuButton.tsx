import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import { useThreadQuery } from '../../queries/chat';
import { useSetBlockedMutation } from '../../queries/safety';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ButtonPair from '../ButtonPair';
import Column from '../Column';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import { showToast } from '../ToastHost';
import ReportForm from './ReportForm';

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

/** The steps share one sheet, because iOS cannot present a Modal while another closes. */
function UserMenuSheet({ userId, name, onClose }: UserMenuProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isBlocked = useThreadQuery(userId).data?.isPeerBlocked;
  const blockMutation = useSetBlockedMutation(userId);
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const titles = {
    menu: name,
    report: t('safety.reportProfile'),
    block: t('safety.blockTitle', { name }),
  };

  function setBlocked(shouldBlock: boolean) {
    blockMutation.mutate(shouldBlock, {
      onSuccess: () => {
        onClose();
        showToast('success', t(shouldBlock ? 'safety.blocked' : 'safety.unblocked', { name }));
      },
    });
  }

  return (
    <BottomSheet title={titles[step]} onClose={onClose}>
      <ErrorNotice error={blockMutation.error} />
      {step === 'menu' && (
        <Column>
          <ListRow icon="flag-outline" title={titles.report} onPress={() => setStep('report')} />
          <ListRow
            icon="ban-outline"
            color={isBlocked ? undefined : 'statusError'}
            title={t(isBlocked ? 'safety.unblock' : 'safety.block')}
            disabled={blockMutation.isPending}
            onPress={() => (isBlocked ? setBlocked(false) : setStep('block'))}
          />
        </Column>
      )}
      {step === 'report' && <ReportForm targetType="profile" targetId={userId} onSent={onClose} />}
      {step === 'block' && (
        <>
          <AppText color="contentSecondary">{t('safety.blockEffects')}</AppText>
          <ButtonPair
            secondary={{ label: t('common.cancel'), onPress: onClose }}
            primary={{
              label: t('safety.block'),
              variant: 'destructive',
              isLoading: blockMutation.isPending,
              onPress: () => setBlocked(true),
            }}
          />
        </>
      )}
    </BottomSheet>
  );
}

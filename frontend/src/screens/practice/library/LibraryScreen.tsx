import { useTranslation } from 'react-i18next';

import HomeAppBar from '../../../components/HomeAppBar';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';

export default function LibraryScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <HomeAppBar />
      <StateView icon="musical-notes-outline" title={t('common.tabs.practice')} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import AppBar from '../../../components/AppBar';
import Screen from '../../../components/Screen';
import Tuner from './Tuner';

export default function TunerScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('player.tabs.tuner')} />
      <Tuner />
    </Screen>
  );
}

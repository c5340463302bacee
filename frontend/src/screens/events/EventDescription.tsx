import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import SectionHeader from '../../components/SectionHeader';

export default function EventDescription({ description }: { description: string }) {
  const { t } = useTranslation();

  return (
    description !== '' && (
      <>
        <SectionHeader title={t('events.about')} />
        <AppText selectable color="contentSecondary">
          {description}
        </AppText>
      </>
    )
  );
}

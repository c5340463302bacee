import { useTranslation } from 'react-i18next';

import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';

const SECTIONS = ['bookings', 'cancellations', 'conduct', 'data', 'practice', 'credits'] as const;

export default function TermsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('terms.title')} />
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Card key={section} gap={spacing.small}>
            <SectionHeader title={t(`terms.${section}.title`)} />
            <AppText color="contentSecondary">{t(`terms.${section}.text`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

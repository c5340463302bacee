import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse, SetupStep } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import StatusTag from '../../../components/StatusTag';
import { spacing } from '../../../constants/theme';
import StepBar from '../StepBar';

export default function SetupChecklist({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checklist, isBookable } = business;
  const doneCount = checklist.filter((item) => item.isDone).length;
  const openStep: Record<SetupStep, () => void> = {
    offering: () => navigation.navigate('OfferingEditor'),
    hours: () => navigation.navigate('ProviderCalendar'),
    address: () => navigation.navigate('ProfileEditor'),
    photo: () => navigation.navigate('ProfileEditor'),
    payout_account: () => navigation.navigate('PayoutAccount'),
    verification: () => navigation.navigate('Verification'),
  };

  if (doneCount === checklist.length) {
    return null;
  }
  return (
    <Card gap={spacing.small}>
      <SectionHeader title={t('dashboard.setupTitle')}>
        {isBookable ? (
          <StatusTag tone="success" icon="checkmark-circle" label={t('dashboard.bookable')} />
        ) : (
          <StatusTag tone="warning" icon="time" label={t('dashboard.notBookable')} />
        )}
      </SectionHeader>
      <StepBar stepCount={checklist.length} filledCount={doneCount} />
      <Column>
        {checklist.map(({ step, isDone }) => (
          <ListRow
            key={step}
            title={
              step === 'offering'
                ? t(`offerings.${business.kind}.add`)
                : t(`dashboard.step.${step}`)
            }
            subtitle={isDone ? undefined : t(`dashboard.stepHint.${step}`)}
            color={isDone ? 'contentSecondary' : 'contentPrimary'}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isDone ? 'statusSuccess' : 'outlineControl'}
              />
            }
            trailing={
              isDone ? (
                <AppText variant="caption" color="contentTertiary">
                  {t('common.done')}
                </AppText>
              ) : undefined
            }
            onPress={isDone ? undefined : openStep[step]}
          />
        ))}
      </Column>
    </Card>
  );
}

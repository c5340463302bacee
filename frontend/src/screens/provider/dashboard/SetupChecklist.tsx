import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse, SetupStep } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import StatusTag from '../../../components/StatusTag';
import { spacing, tones } from '../../../constants/theme';
import { REVIEW_STATUS_APPEARANCES, useReviewStatus } from '../../verification/reviewStatus';
import { listOfferings } from '../ownOfferings';
import StepBar from '../StepBar';

const ROUTES_BY_STEP = {
  offering: 'OfferingEditor',
  hours: 'ProviderCalendar',
  address: 'ProfileEditor',
  photo: 'ProfileEditor',
  payout_account: 'PayoutAccount',
  verification: 'Verification',
} as const;

export default function SetupChecklist({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const { checklist, isBookable } = business;
  const remainingSteps = checklist.filter(({ isDone }) => !isDone).map(({ step }) => step);

  if (remainingSteps.length === 0) {
    return null;
  }
  return (
    <Card gap={spacing.small}>
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="heading">
          {t('dashboard.setupTitle')}
        </AppText>
        {isBookable ? (
          <StatusTag tone="success" icon="checkmark-circle" label={t('dashboard.bookable')} />
        ) : (
          <StatusTag tone="warning" icon="time" label={t('dashboard.notBookable')} />
        )}
      </Row>
      <StepBar
        stepCount={checklist.length}
        filledCount={checklist.length - remainingSteps.length}
      />
      <Column>
        {remainingSteps.map((step) => (
          <StepRow key={step} business={business} step={step} />
        ))}
      </Column>
    </Card>
  );
}

function StepRow({ business, step }: { business: BusinessResponse; step: SetupStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewStatus = useReviewStatus(business.id);
  const rowProps = {
    title: step === 'offering' ? t(`offerings.${business.kind}.add`) : t(`dashboard.step.${step}`),
    subtitle: t(`dashboard.stepHint.${step}`),
    leading: <Icon name="ellipse-outline" size={24} color="outlineControl" />,
    onPress: () => navigation.navigate(ROUTES_BY_STEP[step]),
  };

  if (step === 'offering' && listOfferings(business).length > 0) {
    return (
      <ListRow
        {...rowProps}
        title={t(`offerings.${business.kind}.show`)}
        onPress={() => navigation.navigate('ProviderOfferings')}
      />
    );
  }
  if (step === 'verification' && reviewStatus) {
    const { icon, tone } = REVIEW_STATUS_APPEARANCES[reviewStatus];
    return (
      <ListRow
        {...rowProps}
        subtitle={t(`verification.${reviewStatus}.title`)}
        leading={<Icon name={icon} size={24} color={tones[tone].foreground} />}
      />
    );
  }
  return <ListRow {...rowProps} />;
}

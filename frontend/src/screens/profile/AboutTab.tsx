import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';

export default function AboutTab({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        {provider.bio ? <AppText>{provider.bio}</AppText> : null}
        <Row gap={6} wraps>
          {provider.categories.map((category) => (
            <StatusTag key={category} tone="accent" label={t(`codes.category.${category}`)} />
          ))}
          {provider.instruments.map((instrument) => (
            <StatusTag
              key={instrument}
              tone="neutral"
              label={t(`codes.instrument.${instrument}`)}
            />
          ))}
        </Row>
      </Card>
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={t(`codes.district.${provider.district}`)}
          subtitle={provider.address ?? t('profile.addressAfterBooking')}
        />
        {provider.verified && (
          <ListRow
            leading={<Icon name="check-decagram" size={22} color="statusInfo" />}
            title={t('common.verified')}
            subtitle={t('profile.verifiedNote')}
          />
        )}
      </ListGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import type { CardResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import TintedIcon from '../../components/TintedIcon';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { useSetDefaultCardMutation } from '../../queries/payments';

interface SavedCardProps {
  card: CardResponse;
  onRemove: () => void;
}

export default function SavedCard({ card, onRemove }: SavedCardProps) {
  const { t } = useTranslation();
  const { formatPaymentMethod } = useFormatters();
  const isOnline = useIsOnline();
  const defaultMutation = useSetDefaultCardMutation();
  const name = formatPaymentMethod(card.brand, card.last4);

  return (
    <Card>
      <Row gap={spacing.compact}>
        <TintedIcon icon="card" tone={card.isDefault ? 'accent' : 'neutral'} />
        <Column grows gap={spacing.tiny} align="flex-start">
          <AppText variant="button">{name}</AppText>
          {card.isDefault ? (
            <StatusTag tone="success" icon="checkmark-circle" label={t('me.cards.default')} />
          ) : (
            <LinkButton
              label={t('me.cards.makeDefault')}
              disabled={!isOnline || defaultMutation.isPending}
              onPress={() => defaultMutation.mutate(card.id)}
            />
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          size={20}
          color="contentSecondary"
          label={t('me.cards.removeLabel', { name })}
          disabled={!isOnline}
          onPress={onRemove}
        />
      </Row>
      <ErrorNotice error={defaultMutation.error} />
    </Card>
  );
}

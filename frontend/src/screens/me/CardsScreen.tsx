import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardResponse } from '../../api/generated';
import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import IconText from '../../components/IconText';
import AddCardSheet from '../../components/payment/AddCardSheet';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCardsQuery } from '../../queries/payments';
import RemoveCardSheet from './RemoveCardSheet';
import SavedCard from './SavedCard';

export default function CardsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cardsQuery = useCardsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const [cardToRemove, setCardToRemove] = useState<CardResponse | null>(null);

  return (
    <Screen>
      <AppBar title={t('me.cards.title')} />
      <QueryView query={cardsQuery} skeleton={<BlocksSkeleton heights={[84, 84]} />}>
        {(cards) => (
          <>
            {cards.length === 0 ? (
              <ScrollContent>
                <StateView
                  icon="card-outline"
                  title={t('me.cards.emptyTitle')}
                  message={t('me.cards.emptyMessage')}
                />
              </ScrollContent>
            ) : (
              <ScrollContent onRefresh={cardsQuery.refetch}>
                {cards.map((card) => (
                  <SavedCard key={card.id} card={card} onRemove={() => setCardToRemove(card)} />
                ))}
                <IconText icon="lock-closed" iconColor="statusSuccess">
                  {t('me.cards.privacyNote')}
                </IconText>
              </ScrollContent>
            )}
            <ActionBar>
              <ActionButton
                icon="add"
                label={t('payment.addCard')}
                disabled={!isOnline}
                onPress={() => setIsAdding(true)}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      {isAdding && <AddCardSheet onClose={() => setIsAdding(false)} />}
      {cardToRemove && (
        <RemoveCardSheet card={cardToRemove} onClose={() => setCardToRemove(null)} />
      )}
    </Screen>
  );
}

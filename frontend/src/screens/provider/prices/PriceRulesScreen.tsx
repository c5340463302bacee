import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import EditorForm from '../../../components/form/EditorForm';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import StateView from '../../../components/StateView';
import { formatPrice } from '../../../i18n/formatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useSavePriceRulesMutation } from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import PriceRuleCard from './PriceRuleCard';
import { createPriceRulesSchema, getRuleValues } from './priceRuleForm';

const MAX_RULE_COUNT = 12;
const WEEKDAY_EVENINGS = {
  days: [1, 2, 3, 4, 5],
  hours: { startTime: '18:00', endTime: '23:00' },
  hourlyHKD: '',
};

export default function PriceRulesScreen({ route }: RootScreenProps<'PriceRules'>) {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('prices.title')}>
      {({ rooms }) => {
        const room = rooms.find(({ id }) => id === route.params.offeringId);
        return room ? (
          <PriceRulesForm room={room} />
        ) : (
          <StateView icon="pricetag-outline" title={t('errors.not_found')} />
        );
      }}
    </BusinessScreen>
  );
}

function PriceRulesForm({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const saveMutation = useSavePriceRulesMutation(room.id);
  const form = useForm({
    defaultValues: { rules: room.priceRules.map(getRuleValues) },
    resolver: zodResolver(createPriceRulesSchema(t)),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rules' });

  return (
    <EditorForm form={form} mutation={saveMutation} onSubmit={saveMutation.mutate}>
      <ListGroup>
        <ListRow
          title={room.name}
          subtitle={t('prices.standard')}
          value={formatPrice(room.hourlyHKD) + t('profile.hourSuffix')}
        />
      </ListGroup>
      <AppText variant="caption" color="contentSecondary">
        {t('prices.explanation')}
      </AppText>
      {fields.map((field, index) => (
        <PriceRuleCard key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_RULE_COUNT && (
        <ActionButton
          variant="outlined"
          icon="add"
          label={t('prices.add')}
          onPress={() => append(WEEKDAY_EVENINGS)}
        />
      )}
    </EditorForm>
  );
}

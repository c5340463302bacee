import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryTypeSales } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import FieldRow from '../../../components/form/FieldRow';
import FormField from '../../../components/FormField';
import IconText from '../../../components/IconText';
import LinkButton from '../../../components/LinkButton';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import { EMPTY_ENTRY_TYPE, type EventValues, MAX_ENTRY_TYPE_COUNT } from './eventSchema';

interface EntryTypeFieldsProps {
  savedEntryTypes: EntryTypeSales[];
  feePercent: number;
}

export default function EntryTypeFields({ savedEntryTypes, feePercent }: EntryTypeFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<EventValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'entryTypes' });

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('venueEvents.form.entryTypes')} />
      <AppText variant="caption" color="contentTertiary">
        {t('venueEvents.form.priceHint', { feePercent })}
      </AppText>
      {fields.map((field, index) => {
        const soldCount = savedEntryTypes.find(({ id }) => id === field.savedId)?.soldCount ?? 0;
        return (
          <Card key={field.id}>
            <FormField
              control={control}
              name={`entryTypes.${index}.name`}
              label={t('venueEvents.form.entryName')}
              placeholder={t('venueEvents.form.entryNamePlaceholder')}
              maxLength={MAX_NAME_LENGTH}
            />
            <FieldRow>
              <FormField
                control={control}
                name={`entryTypes.${index}.priceHKD`}
                label={t('venueEvents.form.price')}
                inputMode="numeric"
              />
              <FormField
                control={control}
                name={`entryTypes.${index}.quota`}
                label={t('venueEvents.form.quota')}
                placeholder={t('venueEvents.form.quotaPlaceholder')}
                inputMode="numeric"
              />
            </FieldRow>
            {soldCount > 0 && (
              <IconText icon="ticket-outline">
                {t('venueEvents.form.soldNote', { soldCount })}
              </IconText>
            )}
            {soldCount === 0 && fields.length > 1 && (
              <LinkButton
                icon="trash-outline"
                color="statusError"
                label={t('venueEvents.form.removeEntryType')}
                onPress={() => remove(index)}
              />
            )}
          </Card>
        );
      })}
      {fields.length < MAX_ENTRY_TYPE_COUNT && (
        <ActionButton
          isCompact
          variant="tonal"
          icon="add"
          label={t('venueEvents.form.addEntryType')}
          onPress={() => append(EMPTY_ENTRY_TYPE)}
        />
      )}
    </Column>
  );
}

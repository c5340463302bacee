import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProviderKind } from '../../../api/generated';
import ActionBar from '../../../components/ActionBar';
import ActionButton from '../../../components/ActionButton';
import AppBar from '../../../components/AppBar';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import EditorForm from '../../../components/form/EditorForm';
import { usePhotoField } from '../../../components/form/usePhotoField';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import UnsavedChangesGuard from '../../../components/UnsavedChangesGuard';
import { spacing } from '../../../constants/theme';
import type { RootScreenProps } from '../../../navigation/types';
import { useAccountQuery } from '../../../queries/account';
import { useCreateBusinessMutation } from '../../../queries/business';
import { toggleItem } from '../../../utils/lists';
import StepBar from '../StepBar';
import ArtworkTile from './ArtworkTile';
import ProfileFields from './ProfileFields';
import { CATEGORIES_BY_KIND, getFieldLabels, useProfileForm } from './useProfileForm';

const STEPS = ['kind', 'categories', 'details'] as const;

type Step = (typeof STEPS)[number];

export default function BecomeProviderScreen({ navigation }: RootScreenProps<'BecomeProvider'>) {
  const { t } = useTranslation();
  const createMutation = useCreateBusinessMutation();
  const [step, setStep] = useState<Step>('kind');
  const [kind, setKind] = useState<ProviderKind>('musician');
  const displayName = useAccountQuery().data?.displayName ?? '';
  const form = useProfileForm(kind, { name: displayName });
  const photoField = usePhotoField();
  const categories = useController({ control: form.control, name: 'categories' }).field;
  const hasChanges = form.formState.isDirty || photoField.hasChanges;

  // The back button, the iOS swipe and Android's back gesture all return to the previous step.
  usePreventRemove(step !== 'kind' && !createMutation.isSuccess, () =>
    setStep(step === 'details' ? 'categories' : 'kind'),
  );

  function selectKind(newKind: ProviderKind) {
    if (newKind === kind) {
      return;
    }
    const defaultNames = { musician: displayName, venue: '' };
    if (form.getValues('name') === defaultNames[kind]) {
      form.setValue('name', defaultNames[newKind]);
    }
    form.setValue('instruments', []);
    form.setValue('categories', []);
    form.clearErrors();
    setKind(newKind);
  }

  return (
    <Screen>
      <AppBar title={t('providerProfile.becomeProvider')} />
      {step === 'details' ? (
        <EditorForm
          form={form}
          photoField={photoField}
          mutation={createMutation}
          confirmsDiscard={false}
          fieldLabels={getFieldLabels(t, kind)}
          saveLabel={t('providerProfile.create')}
          savedMessage={t('providerProfile.created')}
          onSubmit={(values) =>
            createMutation.mutate({ ...values, kind, photoIds: photoField.photoIds })
          }
          onSaved={() => navigation.popTo('ProviderDashboard')}
        >
          <StepHeading step={step} />
          <ProfileFields kind={kind} photoField={photoField} requestError={createMutation.error} />
        </EditorForm>
      ) : (
        <>
          <ScrollContent key={step} contentContainerStyle={styles.tiles}>
            <StepHeading step={step} />
            <Row gap={spacing.compact} align="stretch" wraps>
              {step === 'kind'
                ? Object.values(ProviderKind).map((option) => (
                    <ArtworkTile
                      key={option}
                      role="radio"
                      subject={option}
                      title={t(`providerProfile.${option}.kind`)}
                      subtitle={t(`providerProfile.${option}.kindHint`)}
                      isSelected={option === kind}
                      onPress={() => selectKind(option)}
                    />
                  ))
                : CATEGORIES_BY_KIND[kind].map((category) => (
                    <ArtworkTile
                      key={category}
                      role="checkbox"
                      subject={category}
                      title={t(`codes.category.${category}`)}
                      isSelected={categories.value.includes(category)}
                      onPress={() => categories.onChange(toggleItem(categories.value, category))}
                    />
                  ))}
            </Row>
            {step === 'kind' && (
              <IconText icon="information-circle-outline" iconColor="contentSecondary">
                {t('providerProfile.kindIsFinal')}
              </IconText>
            )}
          </ScrollContent>
          <ActionBar>
            <ActionButton
              label={t('providerProfile.continue')}
              disabled={step === 'categories' && categories.value.length === 0}
              onPress={() => setStep(step === 'kind' ? 'categories' : 'details')}
            />
          </ActionBar>
          <UnsavedChangesGuard hasChanges={step === 'kind' && hasChanges} />
        </>
      )}
    </Screen>
  );
}

function StepHeading({ step }: { step: Step }) {
  const { t } = useTranslation();

  return (
    <Column gap={spacing.medium}>
      <StepBar stepCount={STEPS.length} filledCount={STEPS.indexOf(step) + 1} />
      <Column gap={spacing.tiny}>
        <AppText role="heading" variant="headline">
          {t(`providerProfile.stepTitle.${step}`)}
        </AppText>
        <AppText color="contentSecondary">{t(`providerProfile.stepMessage.${step}`)}</AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.medium, paddingTop: spacing.tiny },
});

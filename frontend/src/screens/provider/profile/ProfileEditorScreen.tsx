import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import { MultiChipField } from '../../../components/form/ChipField';
import EditorForm from '../../../components/form/EditorForm';
import { usePhotoField } from '../../../components/form/usePhotoField';
import { useUpdateProfileMutation } from '../../../queries/business';
import BusinessScreen from '../BusinessScreen';
import ProfileFields from './ProfileFields';
import { CATEGORIES_BY_KIND, getFieldLabels, useProfileForm } from './useProfileForm';

export default function ProfileEditorScreen() {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('providerProfile.title')}>
      {(business) => <ProfileEditor business={business} />}
    </BusinessScreen>
  );
}

function ProfileEditor({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMutation = useUpdateProfileMutation();
  const form = useProfileForm(business.kind, business);
  const photoField = usePhotoField(business.photos);
  const categories = useController({ control: form.control, name: 'categories' });

  const openPreview = form.handleSubmit(({ address, ...values }) =>
    navigation.navigate('ProviderProfile', {
      providerId: business.id,
      draft: {
        ...values,
        address: business.kind === 'venue' ? address : null,
        photo: photoField.photos[0] ?? null,
        photos: photoField.photos,
      },
    }),
  );

  return (
    <EditorForm
      form={form}
      photoField={photoField}
      mutation={updateMutation}
      fieldLabels={getFieldLabels(t, business.kind)}
      onSubmit={(values) => updateMutation.mutate({ ...values, photoIds: photoField.photoIds })}
    >
      <ActionButton
        variant="tonal"
        icon="eye-outline"
        isCompact
        label={t('providerProfile.preview')}
        onPress={openPreview}
      />
      <ProfileFields
        kind={business.kind}
        photoField={photoField}
        requestError={updateMutation.error}
      />
      <MultiChipField
        label={t('providerProfile.categories')}
        options={CATEGORIES_BY_KIND[business.kind]}
        formatOption={(option) => t(`codes.category.${option}`)}
        value={categories.field.value}
        onChange={categories.field.onChange}
        error={categories.fieldState.error?.message}
      />
    </EditorForm>
  );
}

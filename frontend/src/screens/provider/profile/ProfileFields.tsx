import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Instrument, type ProviderKind } from '../../../api/generated';
import { MultiChipField } from '../../../components/form/ChipField';
import PhotoGrid from '../../../components/form/PhotoGrid';
import type { PhotoField } from '../../../components/form/usePhotoField';
import FormField from '../../../components/FormField';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../../utils/validation';
import DistrictField from './DistrictField';
import { getFieldLabels, type ProfileValues } from './useProfileForm';

interface ProfileFieldsProps {
  kind: ProviderKind;
  photoField: PhotoField;
  requestError: unknown;
}

/** Every profile field except the categories. */
export default function ProfileFields({ kind, photoField, requestError }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  const instruments = useController({ control, name: 'instruments' }).field;
  const fieldProps = { control, requestError };
  const labels = getFieldLabels(t, kind);

  return (
    <>
      <PhotoGrid
        label={t('providerProfile.photos')}
        field={photoField}
        positionLabels={[t('providerProfile.mainPhoto'), t('providerProfile.cover')]}
      />
      <FormField {...fieldProps} name="name" label={labels.name} maxLength={MAX_NAME_LENGTH} />
      <DistrictField />
      <FormField
        {...fieldProps}
        name="address"
        label={labels.address}
        hint={t(`providerProfile.${kind}.addressHint`)}
        autoComplete="street-address"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        multiline
      />
      <FormField
        {...fieldProps}
        name="bio"
        label={labels.bio}
        placeholder={t(`providerProfile.${kind}.bioPlaceholder`)}
        hint={t('providerProfile.bioHint')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
        style={styles.bio}
      />
      <FormField
        {...fieldProps}
        name="experienceYears"
        label={labels.experienceYears}
        inputMode="numeric"
      />
      {kind === 'musician' && (
        <MultiChipField
          label={t('providerProfile.instruments')}
          options={Object.values(Instrument)}
          formatOption={(option) => t(`codes.instrument.${option}`)}
          value={instruments.value}
          onChange={instruments.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bio: { minHeight: 132 },
});

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../components/BottomSheet';
import DistrictPicker from '../../../components/DistrictPicker';
import PickerField from '../../../components/form/PickerField';
import type { ProfileValues } from './useProfileForm';

export default function DistrictField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileValues, 'district'>({ name: 'district' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('providerProfile.district')}
        placeholder={t('providerProfile.chooseDistrict')}
        valueLabel={field.value ? t(`codes.district.${field.value}`) : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('providerProfile.district')} onClose={() => setIsSheetOpen(false)}>
          <DistrictPicker
            role="radio"
            selectedDistricts={field.value ? [field.value] : []}
            onToggle={(district) => {
              field.onChange(district);
              setIsSheetOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

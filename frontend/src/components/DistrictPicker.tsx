import { useTranslation } from 'react-i18next';

import type { District } from '../api/generated';
import { REGIONS } from '../constants/districts';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Chip from './Chip';
import Column from './Column';
import Row from './Row';

interface DistrictPickerProps {
  selectedDistricts: District[];
  onToggle: (district: District) => void;
  /** radio when only one district can be selected. */
  role?: 'checkbox' | 'radio';
}

export default function DistrictPicker({
  selectedDistricts,
  onToggle,
  role = 'checkbox',
}: DistrictPickerProps) {
  const { t } = useTranslation();

  return (
    <Column gap={spacing.medium}>
      {REGIONS.map((region) => (
        <Column key={region.name} gap={spacing.small}>
          <AppText role="heading" variant="bodyStrong">
            {t(`codes.region.${region.name}`)}
          </AppText>
          <Row wraps>
            {region.districts.map((district) => (
              <Chip
                key={district}
                role={role}
                label={t(`codes.district.${district}`)}
                isSelected={selectedDistricts.includes(district)}
                onPress={() => onToggle(district)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

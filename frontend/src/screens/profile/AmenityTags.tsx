import { useTranslation } from 'react-i18next';

import type { Amenity } from '../../api/generated';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';

export default function AmenityTags({ amenities }: { amenities: Amenity[] }) {
  const { t } = useTranslation();

  return (
    <Row gap={6} wraps>
      {amenities.map((amenity) => (
        <StatusTag key={amenity} tone="neutral" label={t(`codes.amenity.${amenity}`)} />
      ))}
    </Row>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type BusinessResponse,
  District,
  Instrument,
  MusicianCategory,
  type ProviderKind,
  RoomType,
} from '../../../api/generated';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import { createRequiredTextSchema } from '../../../utils/validation';

export type Category = MusicianCategory | RoomType;
export type ProfileValues = z.input<ReturnType<typeof createProfileSchema>>;

export const CATEGORIES_BY_KIND: Record<ProviderKind, Category[]> = {
  musician: Object.values(MusicianCategory),
  venue: Object.values(RoomType),
};

export function useProfileForm(kind: ProviderKind, profile: Partial<BusinessResponse>) {
  const { t } = useTranslation();

  return useForm({
    defaultValues: {
      name: profile.name ?? '',
      bio: profile.bio ?? '',
      categories: profile.categories ?? [],
      instruments: profile.instruments ?? [],
      experienceYears: String(profile.experienceYears ?? ''),
      district: profile.district ?? null,
      address: profile.address ?? '',
    },
    resolver: zodResolver(createProfileSchema(t, kind)),
  });
}

export function getFieldLabels(t: TFunction, kind: ProviderKind) {
  return {
    name: t(`providerProfile.${kind}.name`),
    bio: t('providerProfile.bio'),
    address: t(`providerProfile.${kind}.address`),
    district: t('providerProfile.district'),
    categories: t('providerProfile.categories'),
    experienceYears: t(`providerProfile.${kind}.experience`),
  };
}

function createProfileSchema(t: TFunction, kind: ProviderKind) {
  return z.object({
    name: createRequiredTextSchema(t),
    bio: z.string(),
    categories: z
      .array(z.enum(CATEGORIES_BY_KIND[kind]))
      .min(1, t('providerProfile.categoryRequired')),
    instruments: z.array(z.enum(Instrument)),
    experienceYears: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createIntegerSchema(t, { min: 0, max: 99 }).nullable()),
    district: z
      .enum(District)
      .nullable()
      .pipe(z.enum(District, t('providerProfile.chooseDistrict'))),
    address: kind === 'venue' ? createRequiredTextSchema(t) : z.string(),
  });
}

import i18n from '../../../i18n';
import { createEventSchema, getEventDefaults } from './eventSchema';

const t = i18n.getFixedT('en');

function parseFormWithQuota(quota: string) {
  return createEventSchema(t).safeParse({
    ...getEventDefaults(t),
    title: 'Harbour Blues',
    date: '2027-01-09',
    capacity: '150',
    entryTypes: [{ savedId: null, name: 'Standing', priceHKD: '220', quota }],
  });
}

test('a blank quota becomes the capacity', () => {
  expect(parseFormWithQuota(' ').data?.entryTypes).toMatchObject([{ quota: 150 }]);
});

test('a typed quota is kept', () => {
  expect(parseFormWithQuota('４０').data?.entryTypes).toMatchObject([{ quota: 40 }]);
});

test('a quota of zero is refused on its field', () => {
  expect(parseFormWithQuota('0').error?.issues).toMatchObject([
    { path: ['entryTypes', 0, 'quota'] },
  ]);
});

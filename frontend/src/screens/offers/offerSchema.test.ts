import i18n from '../../i18n';
import { createOfferSchema, getOfferDefaults } from './offerSchema';

const schema = createOfferSchema(i18n.getFixedT('en'));

function parseForm(fields: Partial<ReturnType<typeof getOfferDefaults>>) {
  return schema.safeParse({ ...getOfferDefaults([{ id: 'room' }]), priceHKD: '480', ...fields });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00+08:00') }));
afterEach(() => jest.useRealTimers());

test('a range that passes midnight ends on the next day', () => {
  const timeRange = { startTime: '22:00', endTime: '01:00' };

  expect(parseForm({ date: '2027-01-12', timeRange }).data).toMatchObject({
    start: '2027-01-12T22:00:00+08:00',
    durationMin: 180,
  });
});

test('a start earlier today is refused', () => {
  const timeRange = { startTime: '11:45', endTime: '13:00' };

  expect(parseForm({ date: '2027-01-08', timeRange }).error?.issues[0]?.path).toEqual(['date']);
});

test('blank text is sent as null', () => {
  expect(parseForm({ text: ' \n' }).data?.text).toBeNull();
});

test.each([
  ['2027-01-12', '2027-01-12'],
  ['2027-01-05', '2027-01-09'],
])('a new offer after one for %s starts with the date %s', (previousDate, expectedDate) => {
  const previousOffer = {
    offering: { id: 'room' },
    start: `${previousDate}T19:00:00+08:00`,
    end: `${previousDate}T21:00:00+08:00`,
    priceHKD: 480,
    text: null,
  };

  expect(getOfferDefaults([{ id: 'room' }], previousOffer).date).toBe(expectedDate);
});

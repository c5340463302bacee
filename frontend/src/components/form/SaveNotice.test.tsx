import { render, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/errors';
import SaveNotice from './SaveNotice';

const FIELD_LABELS = { district: 'District', address: 'Address' };

test('invalid fields are named', async () => {
  render(
    <SaveNotice error={null} fieldLabels={FIELD_LABELS} invalidFields={['district', 'address']} />,
  );

  expect(await screen.findByText('Please check: District · Address')).toBeOnTheScreen();
});

test('no field is named if an invalid one has no label', async () => {
  render(
    <SaveNotice error={null} fieldLabels={FIELD_LABELS} invalidFields={['district', 'rules']} />,
  );

  expect(await screen.findByText('Check the highlighted fields.')).toBeOnTheScreen();
});

test('a field that the server refused is named', async () => {
  const error = new ApiError('invalid_input', { field: 'address' });

  render(<SaveNotice error={error} fieldLabels={FIELD_LABELS} />);

  expect(await screen.findByText(/^Address: /)).toBeOnTheScreen();
});

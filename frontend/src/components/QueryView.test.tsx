import { onlineManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ApiError } from '../api/errors';
import QueryView from './QueryView';

interface SubjectProps {
  queryFn: () => Promise<string>;
  initialData?: string;
}

function Subject(options: SubjectProps) {
  const query = useQuery({ queryKey: ['subject'], retry: false, gcTime: Infinity, ...options });

  return (
    <QueryView query={query} skeleton={<Text>Skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryView>
  );
}

function renderQuery(options: SubjectProps) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <Subject {...options} />
    </QueryClientProvider>,
  );
}

beforeEach(() => onlineManager.setOnline(true));

test('the skeleton shows until the data arrives', async () => {
  renderQuery({ queryFn: async () => 'Lesson' });

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  expect(await screen.findByText('Lesson')).toBeOnTheScreen();
});

test('Retry loads the data after a timeout', async () => {
  renderQuery({
    queryFn: jest.fn().mockRejectedValueOnce(new ApiError('timeout')).mockResolvedValue('Lesson'),
  });
  await screen.findByText('The server took too long to answer.');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Lesson')).toBeOnTheScreen();
});

test('a failed refresh keeps the data under an error banner', async () => {
  renderQuery({ queryFn: () => Promise.reject(new ApiError('timeout')), initialData: 'Lesson' });

  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  expect(screen.getByText('Lesson')).toBeOnTheScreen();
});

test('offline, cached data shows under a banner', () => {
  onlineManager.setOnline(false);

  renderQuery({ queryFn: async () => 'Fresh', initialData: 'Cached' });

  expect(screen.getByText(/^Offline · saved/)).toBeOnTheScreen();
  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('offline without cached data says so', () => {
  onlineManager.setOnline(false);

  renderQuery({ queryFn: async () => 'Fresh' });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

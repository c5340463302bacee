import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ServicesContext } from '../services/context';
import { CameraPermissionError, type ImageService, type LocalImage } from '../services/images';
import type { AppServices } from '../services/types';
import ImageSourceSheet from './ImageSourceSheet';

/** Returns the list that collects the picked images. */
function renderSheet(pickImages: ImageService['pickImages']): LocalImage[] {
  const pickedImages: LocalImage[] = [];
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <ServicesContext value={{ images: { pickImages } } as AppServices}>
      <QueryClientProvider client={queryClient}>
        <ImageSourceSheet onPick={(image) => pickedImages.push(image)} onClose={() => {}} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  return pickedImages;
}

test('images are reported in the order of selection', async () => {
  const images = ['first.jpg', 'second.jpg'].map((uri) => ({ uri, width: 4, height: 3 }));
  const pickedImages = renderSheet(async () => images);

  fireEvent.press(screen.getByText('Choose from library'));

  await waitFor(() => expect(pickedImages).toEqual(images));
});

test('a denied camera permission offers Settings', async () => {
  renderSheet(() => Promise.reject(new CameraPermissionError()));

  fireEvent.press(screen.getByText('Take a photo'));

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});

test('a file that cannot be decoded shows the cause', async () => {
  renderSheet(() => Promise.reject(new Error('Decoding failed.')));

  fireEvent.press(screen.getByText('Choose from library'));

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

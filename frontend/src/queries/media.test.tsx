import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ApiClientContext } from '../api/context';
import type { Client } from '../api/generated/client';
import { ServicesContext } from '../services/context';
import type { LocalImage } from '../services/images';
import type { AppServices } from '../services/types';
import { usePhotoUploads } from './media';

test('photos are approved in the order of selection, whichever upload finishes first', async () => {
  const responders: ((photoId: string) => void)[] = [];
  const post = () =>
    new Promise((resolve) => responders.push((id) => resolve({ data: { id, photo: { id } } })));
  const services = { images: { createFormPart: async (_: LocalImage) => new Blob() } };
  const approvedIds: string[] = [];
  const { result } = renderHook(() => usePhotoUploads(({ id }) => approvedIds.push(id)), {
    wrapper: ({ children }) => (
      <ServicesContext value={services as AppServices}>
        <ApiClientContext value={{ post } as unknown as Client}>{children}</ApiClientContext>
      </ServicesContext>
    ),
  });
  await act(async () => {
    result.current.startUpload({ uri: 'first.jpg' } as LocalImage);
    result.current.startUpload({ uri: 'second.jpg' } as LocalImage);
  });

  await act(async () => responders[1]!('second'));
  await act(async () => responders[0]!('first'));

  await waitFor(() => expect(approvedIds).toEqual(['first', 'second']));
});

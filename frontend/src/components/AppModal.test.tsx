import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { MODAL_DISMISSAL_MS } from '../constants/modals';
import AppModal, { ModalQueue } from './AppModal';

function createModal(title: string, children?: ReactNode) {
  return (
    <AppModal key={title}>
      <Text>{title}</Text>
      {children}
    </AppModal>
  );
}

function replaceFirstWithSecond() {
  render(<ModalQueue>{createModal('First')}</ModalQueue>);
  screen.rerender(<ModalQueue>{createModal('Second')}</ModalQueue>);
}

beforeAll(() => jest.useFakeTimers());

test('only the first of two sibling modals opens', () => {
  render(<ModalQueue>{[createModal('First'), createModal('Second')]}</ModalQueue>);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

test('a modal stays closed while the previous one is being dismissed', () => {
  replaceFirstWithSecond();

  act(() => jest.advanceTimersByTime(MODAL_DISMISSAL_MS - 1));

  expect(screen.queryByText('Second')).toBeNull();
});

test('a modal opens once the previous one is dismissed', () => {
  replaceFirstWithSecond();

  act(() => jest.advanceTimersByTime(MODAL_DISMISSAL_MS));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a nested modal opens above its parent', () => {
  render(<ModalQueue>{createModal('First', createModal('Second'))}</ModalQueue>);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

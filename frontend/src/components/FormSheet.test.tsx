import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import FormSheet from './FormSheet';

function Subject({ hasChanges }: { hasChanges: boolean }) {
  const [isOpen, setIsOpen] = useState(true);

  return (
    isOpen && (
      <FormSheet title="Title" hasChanges={hasChanges} onClose={() => setIsOpen(false)}>
        <Text>Form</Text>
      </FormSheet>
    )
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a sheet without changes closes at once', () => {
  render(<Subject hasChanges={false} />);

  pressButton('Close');

  expect(screen.queryByText('Form')).toBeNull();
});

test('a sheet with changes stays open and asks', () => {
  render(<Subject hasChanges />);

  pressButton('Close');

  expect(screen.getByText('Form')).toBeOnTheScreen();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Discard closes a sheet with changes', () => {
  render(<Subject hasChanges />);

  pressButton('Close');
  pressButton('Discard');

  expect(screen.queryByText('Form')).toBeNull();
});

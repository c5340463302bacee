import { createContext, use, useId, useLayoutEffect, useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

import { MODAL_DISMISSAL_MS } from '../constants/modals';

function createModalQueue() {
  return createStore(() => ({ modalIds: [] as string[] }));
}

const ModalQueueContext = createContext<ReturnType<typeof createModalQueue> | null>(null);

/** The AppModals inside it open one at a time, in the order that they were mounted. */
export function ModalQueue({ children }: Pick<ModalProps, 'children'>) {
  const [queue] = useState(createModalQueue);

  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * A Modal that waits until the one before it has closed. iOS presents only one from each view
 * controller, and a second would stay invisible while blocking every touch. To open one above
 * another, render it among the other's children.
 */
export default function AppModal({ children, ...modalProps }: ModalProps) {
  const modalId = useId();
  const [ownQueue] = useState(createModalQueue);
  const queue = use(ModalQueueContext) ?? ownQueue;
  const isFirst = useStore(queue, ({ modalIds }) => modalIds[0] === modalId);

  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      setTimeout(() => {
        // Only the first entry, because Fast Refresh runs this effect again with the same modalId.
        const { modalIds } = queue.getState();
        const removedIndex = modalIds.indexOf(modalId);
        queue.setState({ modalIds: modalIds.filter((_, index) => index !== removedIndex) });
      }, MODAL_DISMISSAL_MS);
    };
  }, [queue, modalId]);

  return (
    isFirst && (
      <Modal animationType="fade" {...modalProps}>
        {/* On Android, a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          <ModalQueue>{children}</ModalQueue>
        </GestureHandlerRootView>
      </Modal>
    )
  );
}

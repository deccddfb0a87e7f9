import { useState, type ComponentType } from 'react';

/** Mounts a modal when it is first shown, so that a screen's closed sheets do not slow its opening. */
export const deferUntilVisible = <Props extends { isVisible: boolean }>(
  Modal: ComponentType<Props>,
) =>
  function DeferredModal(props: Props) {
    const [wasVisible, setWasVisible] = useState(props.isVisible);
    if (props.isVisible && !wasVisible) {
      setWasVisible(true);
    }
    return wasVisible ? <Modal {...props} /> : null;
  };

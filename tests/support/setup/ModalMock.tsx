import { createElement, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { ModalProps } from 'react-native';

/** React Native's own mock never calls `onDismiss`. This one calls it on closing, as iOS does. */
export function ModalMock(props: ModalProps): ReactElement | null {
  const { visible = true, onDismiss } = props;
  const wasVisible = useRef(visible);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisible.current && !visible) notifyDismissed();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}

// React Native's own mock has neither iOS's `onDismiss` nor Android's back button.
import { createElement, useEffect, useEffectEvent, useRef } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

/** One for each visible modal, the topmost last. */
const closeHandlers = new Set();

export default function Modal({ visible = true, onDismiss, onRequestClose, ...props }) {
  const wasVisibleRef = useRef(visible);
  const requestClose = useEffectEvent(() => onRequestClose());

  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  useEffect(() => {
    if (!visible) return;
    const closeHandler = () => requestClose();
    closeHandlers.add(closeHandler);
    return () => void closeHandlers.delete(closeHandler);
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}

/** Android sends the back button to the topmost modal, and to `BackHandler` only if there is none. */
export function emitBackButtonPress() {
  const closeHandler = [...closeHandlers].at(-1);
  if (closeHandler) closeHandler();
  else DeviceEventEmitter.emit('hardwareBackPress');
}

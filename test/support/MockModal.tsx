import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, it sends the native events: `onShow` and, on iOS only, `onDismiss`. */
export default function MockModal({ visible = true, onShow, onDismiss, ...props }) {
  const sendEvent = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });
  useEffect(() => sendEvent(), [visible]);
  return visible ? <View {...props} /> : null;
}

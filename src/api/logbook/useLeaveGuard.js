import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useGoBack } from '../device/useGoBack.js';

/**
 * While `guarded`, holds up every way off the screen, Android's back button and iOS's swipe included, and
 * is `asking` until `stay` or `discard` is called. `leave` goes without asking.
 */
export function useLeaveGuard(guarded, home) {
  const navigation = useNavigation();
  const goBack = useGoBack(home);
  const isFree = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(guarded, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isFree.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    asking: heldAction !== null,
    goBack,
    stay: () => setHeldAction(null),
    discard() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    leave() {
      isFree.current = true;
      // A slow save can end after the user has left.
      if (navigation.isFocused()) goBack();
    },
  };
}

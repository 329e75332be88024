import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

export interface LeaveGuard {
  /** Set while the person is being asked. */
  asking: { leave: () => void; stay: () => void } | null;
  /** Call before navigating away on purpose, as after a save. */
  allowLeaving: () => void;
}

/** Holds back any way off a form that has unsaved changes. Render `<DiscardQuestion>` with the result. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [asking, setAsking] = useState<LeaveGuard['asking']>(null);

  useEffect(() => {
    // The back swipe of iOS has already taken the screen away by the time that the app hears of it.
    navigation.setOptions({ gestureEnabled: !unsaved });
    if (!unsaved) return;
    return navigation.addListener('beforeRemove', (event) => {
      if (allowed.current) return;
      event.preventDefault();
      setAsking({
        stay: () => setAsking(null),
        leave() {
          setAsking(null);
          navigation.dispatch(event.data.action);
        },
      });
    });
  }, [navigation, unsaved]);

  return { asking, allowLeaving: () => void (allowed.current = true) };
}

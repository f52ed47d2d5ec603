import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** Returns a function that leaves the screen after the pending updates, such as a save's toast, are shown. */
export function useDeferredGoBack(): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => startTransition(() => setIsLeaving(true));
}

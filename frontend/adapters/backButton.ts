import { BackHandler } from 'react-native';

/** BackHandler calls the latest subscriber first, and stops at the one that returns true. */
export function subscribeToBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

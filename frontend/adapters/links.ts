import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export function subscribeToLinks(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;
    // Android mounts the app again with each new activity, which must not repeat this tap.
    Notifications.clearLastNotificationResponse();
    listener(url);
  }

  void Linking.getInitialURL().then((url) => url && listener(url));
  handleResponse(Notifications.getLastNotificationResponse());

  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => listener(url)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

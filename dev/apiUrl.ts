export const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the computer that serves the bundle. `bundlerHost` is like "192.168.1.20:8081". */
export function getDevApiUrl(bundlerHost = 'localhost'): string {
  return `http://${bundlerHost.replace(/:\d+$/, '')}:${API_PORT}`;
}

import { router } from 'expo-router';

/** Falls back to Today when the screen was opened by a link and has no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

import { router } from 'expo-router';

/** Goes back, or to Today if the screen was opened by a link and has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

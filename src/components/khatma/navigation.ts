import { router } from 'expo-router';

export function returnToKhatmaTab(): void {
  router.dismissTo('/khatma');
}

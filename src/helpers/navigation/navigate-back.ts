import { router } from 'expo-router';

/** Goes back, or to Tonight from a screen that a link opened directly. */
export const navigateBack = () => {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
};

import { router } from 'expo-router';

/** With a `filter`, Previous and Next skip the frames of other filters. */
export const openFrame = (id: string, filter?: string | null) =>
  router.push({
    pathname: '/frames/[id]',
    params: filter ? { id, filter } : { id },
  });

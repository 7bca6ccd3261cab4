import { useEffect, useState } from 'react';

import { useConnectionStore } from '@/stores/connection.store';

/** The time on the server's clock in milliseconds since the epoch, updated every `intervalMs`. */
export const useNowMs = (intervalMs: number) => {
  const clockOffsetMs = useConnectionStore((state) => state.clockOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs + clockOffsetMs;
};

import { useQuery } from '@tanstack/react-query';

import { getHealth } from '@/api/sdk.gen';
import { unwrapResponse } from '@/services/http-client.service';

/** The server's version and features. */
export const useHealth = () =>
  useQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => unwrapResponse(getHealth({ signal })),
  });

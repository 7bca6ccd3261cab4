import { useMutation, useQuery } from '@tanstack/react-query';

import { changePassword, deleteAccount, getAccount } from '@/api/sdk.gen';
import type { PasswordChange } from '@/api/types.gen';
import { unwrapResponse } from '@/services/http-client.service';
import { useServices } from '@/services/services-context';

export const useAccount = () =>
  useQuery({
    queryKey: ['account'],
    queryFn: ({ signal }) => unwrapResponse(getAccount({ signal })),
  });

export const useChangePassword = () =>
  useMutation({
    mutationFn: (body: PasswordChange) => changePassword({ body }),
  });

export const useDeleteAccount = () => {
  const { sessionService } = useServices();

  return useMutation({
    mutationFn: async (password: string) => {
      await deleteAccount({ body: { password } });
      await sessionService.endSession();
    },
  });
};

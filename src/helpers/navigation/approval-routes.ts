import { router, useLocalSearchParams } from 'expo-router';

/** The open approval is a parameter of Tonight's route, so that a notification can link to it. */
export const useOpenApprovalId = () =>
  useLocalSearchParams<{ approvalId?: string }>().approvalId;

export const openApproval = (approvalId: string) =>
  router.setParams({ approvalId });

export const closeApproval = () => router.setParams({ approvalId: undefined });

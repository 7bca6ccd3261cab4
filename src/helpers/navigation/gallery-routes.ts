import { router } from 'expo-router';

export const openImage = (id: string) => router.push(`/images/${id}`);

export const openRun = (id: string) => router.push(`/runs/${id}`);

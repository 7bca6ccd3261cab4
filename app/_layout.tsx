export { RootNavigator as default } from '@/components/navigation/RootNavigator';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';

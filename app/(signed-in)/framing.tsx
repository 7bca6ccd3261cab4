export { FramingScreen as default } from '@/screens/plan/FramingScreen';

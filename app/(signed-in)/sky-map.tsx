export { SkyMapScreen as default } from '@/screens/plan/SkyMapScreen';

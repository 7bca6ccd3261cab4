export { RigScreen as default } from '@/screens/settings/RigScreen';

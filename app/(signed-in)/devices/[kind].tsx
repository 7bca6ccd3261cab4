export { DeviceScreen as default } from '@/screens/telescope/DeviceScreen';

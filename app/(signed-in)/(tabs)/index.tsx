export { TonightScreen as default } from '@/screens/tonight/TonightScreen';

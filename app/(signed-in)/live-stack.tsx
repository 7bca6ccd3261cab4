export { LiveStackScreen as default } from '@/screens/tonight/LiveStackScreen';

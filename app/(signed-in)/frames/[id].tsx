export { FrameScreen as default } from '@/screens/telescope/FrameScreen';

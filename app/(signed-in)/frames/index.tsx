export { FramesScreen as default } from '@/screens/telescope/FramesScreen';

export { RunScreen as default } from '@/screens/gallery/RunScreen';

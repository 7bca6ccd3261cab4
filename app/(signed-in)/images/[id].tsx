export { ImageScreen as default } from '@/screens/gallery/ImageScreen';

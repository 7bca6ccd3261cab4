export { PolarAlignmentScreen as default } from '@/screens/telescope/PolarAlignmentScreen';

export { BestTonightScreen as default } from '@/screens/plan/BestTonightScreen';

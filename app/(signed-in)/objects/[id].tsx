export { ObjectScreen as default } from '@/screens/plan/ObjectScreen';

export { SequenceScreen as default } from '@/screens/plan/SequenceScreen';

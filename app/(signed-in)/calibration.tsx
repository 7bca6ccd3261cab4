export { CalibrationScreen as default } from '@/screens/settings/CalibrationScreen';

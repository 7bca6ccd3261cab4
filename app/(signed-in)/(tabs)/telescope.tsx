export { TelescopeScreen as default } from '@/screens/telescope/TelescopeScreen';

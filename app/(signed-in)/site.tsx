export { SiteScreen as default } from '@/screens/plan/SiteScreen';

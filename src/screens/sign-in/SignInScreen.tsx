import { Mark } from '@/components/Mark';

export const SignInScreen = () => <Mark />;

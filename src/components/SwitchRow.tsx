import type { IconName } from './Icon';
import { Row } from './Row';
import { Switch } from './Switch';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export const SwitchRow = ({ title, subtitle, icon, ...switchProps }: Props) => (
  <Row
    title={title}
    subtitle={subtitle}
    icon={icon}
    action={<Switch accessibilityLabel={title} {...switchProps} />}
  />
);

import { View } from 'react-native';

import type { DevelopLevel } from '@/api/types.gen';
import { zDevelopLevel } from '@/api/zod.gen';
import { DEVELOP_LEVELS } from '@/helpers/descriptions/develop-levels';

import { RadioOption } from './RadioOption';

interface Props {
  value: DevelopLevel;
  onChange: (level: DevelopLevel) => void;
}

export const DevelopLevelPicker = ({ value, onChange }: Props) => (
  <View role="radiogroup" aria-label="Develop level" className="gap-1.5">
    {zDevelopLevel.options.map((level) => (
      <RadioOption
        key={level}
        {...DEVELOP_LEVELS[level]}
        isSelected={level === value}
        onSelect={() => onChange(level)}
      />
    ))}
  </View>
);

import { useState } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export const PasswordField = (props: TextFieldProps) => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={
            isRevealed ? 'Hide characters' : 'Show characters'
          }
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};

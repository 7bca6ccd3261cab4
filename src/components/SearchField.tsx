import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = (props: Props) => (
  <TextField
    icon="magnify"
    isLabelHidden
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    trailing={
      props.value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )
    }
    {...props}
  />
);

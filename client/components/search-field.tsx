import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

export const SearchField = (props: TextFieldProps) => (
  <TextField
    hideLabel
    icon={Search}
    placeholder={props.label}
    autoCorrect={false}
    autoCapitalize="none"
    autoComplete="off"
    enterKeyHint="search"
    end={
      props.value ? (
        <IconButton
          icon={X}
          label="Clear"
          color="muted"
          onPress={() => props.onChangeText?.('')}
        />
      ) : null
    }
    {...props}
  />
);

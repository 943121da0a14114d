import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textSecondary"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

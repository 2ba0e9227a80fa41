import {IconButton} from '../Button';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  query,
  onChange,
  autoFocus,
}: SearchFieldProps) {
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={80}
      returnKeyType="search"
      trailing={
        query ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}

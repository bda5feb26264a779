import {useRef, type ComponentRef, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextField} from '@/components/blocks/TextField/TextField';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export const SearchField: FC<SearchFieldProps> = ({placeholder, query, onChange}) => {
  const {t} = useTranslation();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearQuery(): void {
    inputRef.current?.clear();
    onChange('');
  }

  return (
    <TextField
      ref={inputRef}
      text={query}
      label={placeholder}
      placeholder={placeholder}
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      leading={<Icon name="search" size={18} color="textMuted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textMuted"
            label={t('common.clearSearch')}
            className="-mr-3"
            onPress={clearQuery}
          />
        )
      }
    />
  );
};

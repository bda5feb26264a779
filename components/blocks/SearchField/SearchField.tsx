import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextField} from '@/components/blocks/TextField/TextField';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  errorMessage?: string;
  onChange: (query: string) => void;
}

export const SearchField: FC<SearchFieldProps> = ({placeholder, query, errorMessage, onChange}) => {
  const {t} = useTranslation();
  // A new key remounts the uncontrolled input, which empties it.
  const [clearCount, setClearCount] = useState(0);

  function clearQuery(): void {
    setClearCount(clearCount + 1);
    onChange('');
  }

  return (
    <TextField
      key={clearCount}
      label={placeholder}
      placeholder={placeholder}
      errorMessage={errorMessage}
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

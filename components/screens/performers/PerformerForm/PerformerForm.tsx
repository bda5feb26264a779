import {useRef, type ComponentRef, type FC, type PropsWithChildren} from 'react';
import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {FormScrollView} from '@/components/blocks/FormScrollView/FormScrollView';
import {FormTextField} from '@/components/blocks/FormTextField/FormTextField';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Section} from '@/components/blocks/Section/Section';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {MAX_GROUP_LENGTH, MAX_PERFORMER_NAME_LENGTH} from '@/contract/limits';
import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import {getNameErrorMessage} from '@/utils/i18n/getNameErrorMessage';
import {ColorPicker} from './components/ColorPicker';

interface PerformerFormProps extends PropsWithChildren {
  title: string;
  control: Control<PerformerInput>;
  autoFocus?: boolean;
  onSave: () => void;
}

/** The screen layout for adding and for editing a performer. `children` follow the shared fields. */
export const PerformerForm: FC<PerformerFormProps> = ({title, control, autoFocus, onSave, children}) => {
  const {t} = useTranslation();
  const groupInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  return (
    <Screen>
      <StackHeader title={title}>
        <Button variant="text" label={t('common.save')} onPress={onSave} />
      </StackHeader>
      <FormScrollView>
        <Section title={t('performers.name')}>
          <FormTextField
            control={control}
            name="name"
            variant="onScreen"
            label={t('performers.name')}
            autoFocus={autoFocus}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => groupInputRef.current?.focus()}
            spellCheck={false}
            getErrorMessage={(error) => getNameErrorMessage(error, MAX_PERFORMER_NAME_LENGTH, t)}
          />
        </Section>
        <Section title={t('performers.group')}>
          <FormTextField
            control={control}
            ref={groupInputRef}
            name="group"
            variant="onScreen"
            label={t('performers.group')}
            spellCheck={false}
            getErrorMessage={() => t('common.tooLong', {maxLength: MAX_GROUP_LENGTH})}
          />
        </Section>
        <Controller
          control={control}
          name="color"
          render={({field}) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
        {children}
      </FormScrollView>
    </Screen>
  );
};

import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {FormTextField} from '@/components/blocks/FormTextField/FormTextField';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {Section} from '@/components/blocks/Section/Section';
import {codeRequestSchema} from '@/contract/api';
import {useContainer} from '@/hooks/useContainer';
import {useLanguage} from '@/hooks/useLanguage';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import {getSignInErrorMessage} from '../getSignInErrorMessage';
import {StepIntro} from './StepIntro';

const emailFormSchema = codeRequestSchema.pick({email: true});

// After these failures, a valid code can be in the user's inbox.
const POSSIBLY_SENT_REASONS = ['rateLimited', 'timeout'];

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export const EmailStep: FC<EmailStepProps> = ({initialEmail, onCodeSent}) => {
  const {t} = useTranslation();
  const {authService} = useContainer();
  const language = useLanguage();
  const form = useForm({defaultValues: {email: initialEmail}, resolver: zodResolver(emailFormSchema)});
  const codeRequest = useMutation({
    mutationFn: (email: string) => authService.requestCode(email, language),
    onSuccess: (_, email) => onCodeSent(email),
  });

  const submitForm = form.handleSubmit(({email}) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  return (
    <>
      <StepIntro icon="cloud-upload" title={t('signIn.email.title')} message={t('signIn.email.message')} />
      <Section title={t('signIn.email.label')}>
        <FormTextField
          control={form.control}
          name="email"
          variant="onScreen"
          label={t('signIn.email.label')}
          placeholder="you@example.com"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          getErrorMessage={() => t('backup.errors.invalidEmail')}
          onSubmitEditing={() => submitForm()}
        />
        {codeRequest.error && <InlineError message={getSignInErrorMessage(codeRequest.error, t)} />}
      </Section>
      <Section footnote={t('signIn.email.privacy')}>
        <Button label={t('signIn.email.send')} isBusy={codeRequest.isPending} onPress={submitForm} />
        {codeRequest.isError && POSSIBLY_SENT_REASONS.includes(getFailureReason(codeRequest.error)) && (
          <Button
            variant="text"
            label={t('signIn.email.enterCode')}
            onPress={() => onCodeSent(codeRequest.variables)}
          />
        )}
      </Section>
    </>
  );
};

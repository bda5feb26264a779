import {useMutation} from '@tanstack/react-query';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {Text} from '@/components/blocks/Text/Text';
import {RESEND_COOLDOWN_SECONDS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@/contract/limits';
import {useContainer} from '@/hooks/useContainer';
import {useLanguage} from '@/hooks/useLanguage';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import {showSuccessToast} from '@/utils/toast';
import {getSignInErrorMessage} from '../getSignInErrorMessage';
import {useCountdown} from '../useCountdown';
import {CodeInput} from './CodeInput';
import {StepIntro} from './StepIntro';

// After any other failure the typed code stays, so that it can be sent again.
const REJECTED_CODE_REASONS = ['wrongCode', 'expiredCode', 'tooManyAttempts'];

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export const CodeStep: FC<CodeStepProps> = ({email, onChangeEmail, onSignedIn}) => {
  const {t} = useTranslation();
  const {authService} = useContainer();
  const language = useLanguage();
  const [code, setCode] = useState('');
  const [remainingSeconds, restartCountdown] = useCountdown(RESEND_COOLDOWN_SECONDS);

  const verification = useMutation({
    mutationFn: (typedCode: string) => authService.verifyCode(email, typedCode),
    onError: (error) => {
      if (REJECTED_CODE_REASONS.includes(getFailureReason(error))) {
        setCode('');
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => authService.requestCode(email, language),
    onMutate: verification.reset,
    onSuccess: () => {
      setCode('');
      restartCountdown();
      showSuccessToast(t('signIn.code.resent'));
    },
  });

  function submitCode(typedCode: string): void {
    resend.reset();
    verification.mutate(typedCode, {onSuccess: onSignedIn});
  }

  function changeCode(typedCode: string): void {
    if (verification.isPending || typedCode === code) {
      return;
    }
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(typedCode);
    }
  }

  const error = verification.error ?? resend.error;
  return (
    <>
      <StepIntro
        icon="mail"
        title={t('signIn.code.title')}
        message={t('signIn.code.message', {email, minutes: SIGN_IN_CODE_TTL_MINUTES})}
      />
      <View className="gap-2">
        <CodeInput code={code} onChange={changeCode} />
        {error && <InlineError message={getSignInErrorMessage(error, t)} />}
      </View>
      <Button
        label={t('signIn.title')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-4 px-1">
        {remainingSeconds > 0 ? (
          <Text isTabular className="text-textMuted">
            {t('signIn.code.resendIn', {seconds: remainingSeconds})}
          </Text>
        ) : (
          <Button variant="text" label={t('signIn.code.resend')} isBusy={resend.isPending} onPress={resend.mutate} />
        )}
        <Button variant="text" label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
};

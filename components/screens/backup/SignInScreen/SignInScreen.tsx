import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScrollView} from '@/components/blocks/FormScrollView/FormScrollView';
import {Screen} from '@/components/blocks/Screen/Screen';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {useBackupSummary} from '@/hooks/useBackupSummary';
import type {StackScreenProps} from '@/routes/types/paramLists';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';

/** The distance from a field to the bottom of the buttons below it. */
const KEYBOARD_OFFSET = 140;

export const SignInScreen: FC<StackScreenProps<'SignIn'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const summary = useBackupSummary();
  const [email, setEmail] = useState(summary.status === 'signedOut' ? (summary.email ?? '') : '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('signIn.title')} />
      <FormScrollView keyboardOffset={KEYBOARD_OFFSET}>
        {isCodeSent ? (
          <CodeStep
            email={email}
            onChangeEmail={() => setIsCodeSent(false)}
            onSignedIn={() =>
              navigation.popTo('Tabs', {screen: 'Settings', params: {pendingAction: route.params.nextAction}})
            }
          />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(recipient) => {
              setEmail(recipient);
              setIsCodeSent(true);
            }}
          />
        )}
      </FormScrollView>
    </Screen>
  );
};

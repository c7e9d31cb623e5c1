import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { calls } from '../../../domain/calls';
import {
  Checkbox,
  LinkButton,
  Logo,
  Notice,
  Page,
  PillButton,
  Row,
  Stack,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { useSignIn, useSubmitForm } from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import type { ScreenProps } from '../../types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useWords();
  const { signIn, expired } = useSignIn();
  const [stay, setStay] = useState(true);
  const form = useSubmitForm(
    calls.signInWithId.input,
    { login: '', password: '' },
    credentials => signIn(credentials, stay),
  );
  return (
    <Page centered>
      <Stack gap="xl" style={styles.block}>
        <Logo />
        <Stack>
          <Text role="heading" size="title" weight="bold" centered>
            {t('auth.product')}
          </Text>
          <Text tone="muted" centered>
            {t('auth.welcome')}
          </Text>
        </Stack>
      </Stack>
      {expired && <Notice tone="warning" text={t('errors.signedOut')} />}
      <TextField
        {...form.field('login')}
        kind="login"
        label={t('auth.login')}
        inlineLabel
      />
      <TextField
        {...form.field('password')}
        kind="password"
        label={t('auth.password')}
        inlineLabel
        onSubmit={form.submit}
      />
      <Row spread wrap>
        <Checkbox label={t('auth.stay')} value={stay} onChange={setStay} />
        <LinkButton
          label={t('recovery.link')}
          onPress={() =>
            navigation.navigate('Recovery', { login: form.values.login, stay })
          }
        />
      </Row>
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Stack gap="sm" style={styles.block}>
        <Text size="small" tone="muted" centered>
          {t('auth.firstTime')}
        </Text>
        <PillButton
          kind="outlined"
          label={t('auth.enterCode')}
          onPress={() => navigation.navigate('Invitation')}
        />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.xxl, paddingBottom: space.lg },
});

import { useTranslation } from 'react-i18next';
import { Button, CodeField, Row, Text } from '../../../shared/components';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { AccountCard } from './AccountCard';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation();
  const { code, setCode, error, secondsToResend, verify, resend } = useCodeEntry(email);
  const submit = () => verify.run(code);

  return (
    <AccountCard
      title={t('accounts.checkEmail')}
      message={
        <>
          {t('accounts.codeHint')}
          {'\n'}
          <Text weight="semibold" tone="default">
            {email}
          </Text>
        </>
      }
    >
      <CodeField
        label={t('accounts.code')}
        value={code}
        error={error}
        autoFocus
        onChange={setCode}
        onComplete={verify.run}
        onSubmit={submit}
      />
      <Button label={t('accounts.signIn')} busy={verify.busy} onPress={submit} />
      <Row justify="between" wrap>
        {secondsToResend > 0 ? (
          <Text variant="small" tone="muted">
            {t('accounts.resendIn', { time: `0:${String(secondsToResend).padStart(2, '0')}` })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('accounts.resend')}
            busy={resend.busy}
            onPress={resend.run}
          />
        )}
        <Button variant="link" label={t('accounts.otherEmail')} onPress={onBack} />
      </Row>
    </AccountCard>
  );
}

import { SIGN_IN } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/api';
import { useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useNow } from '../../../shared/hooks/useNow';

const RESEND_SECONDS = 30;

export function useCodeEntry(email: string) {
  const { t } = useTranslation();
  const session = useSession();
  const toast = useToast();
  const textOf = useErrorText();
  const [entry, setEntry] = useState<{ code: string; error?: string }>({ code: '' });
  const [sentAt, setSentAt] = useState(Date.now);
  const secondsSinceSent = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  const verify = useAction(async (code: string) =>
    code.length < SIGN_IN.codeDigits
      ? setEntry({ code, error: t('accounts.codeIncomplete') })
      : session
          .verify({ email, code })
          .catch(error => setEntry({ code: '', error: textOf(error).message })),
  );

  const resend = useAction(async () => {
    await session.requestCode(email);
    setSentAt(Date.now());
    setEntry({ code: '' });
    toast(t('accounts.codeResent'));
  });

  return {
    ...entry,
    setCode: (code: string) => setEntry({ code }),
    secondsToResend: Math.max(0, RESEND_SECONDS - secondsSinceSent),
    verify,
    resend,
  };
}

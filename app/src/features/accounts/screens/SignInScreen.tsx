import { useState } from 'react';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={sentTo => setStep({ email: sentTo, isSent: true })} />
  );
}

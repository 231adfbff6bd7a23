import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import { requestCode, verifyCode } from '../../api/auth';
import { RULES } from '../../api/generated/rules';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { FieldError } from '../../components/ui/TextField';
import { showToast } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { getServerNow } from '../../store/connection';
import { startSession } from '../../store/session';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatPhone, formatTimer } from '../../utils/format';
import { CodeInput } from './CodeInput';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const { phone } = params;
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() => getServerNow() + params.resendAfterSeconds * 1000);
  const resendSeconds = Math.ceil((resendAt - useServerNow()) / 1000);
  const verification = useMutation({
    mutationFn: verifyCode,
    onSuccess: startSession,
    // A refused code is cleared for the next try; one that failed in transit can be sent again.
    onError: (error) => error instanceof ApiError && !error.isTransient && setCode(''),
    networkMode: 'always',
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, RULES.signInCodeLength);
    setCode(digits);
    if (digits.length === RULES.signInCodeLength && digits !== code) {
      verification.mutate({ phone, code: digits });
    }
  }

  async function resendCode(): Promise<void> {
    const { resendAfterSeconds } = await requestCode({ phone });
    setResendAt(getServerNow() + resendAfterSeconds * 1000);
    setCode('');
    verification.reset();
    showToast(t('auth.resent'));
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t(verification.isPending ? 'auth.verifying' : 'auth.verify')}
            requiresConnection
            disabled={code.length < RULES.signInCodeLength || verification.isPending}
            onPress={() => verification.mutate({ phone, code })}
          />
          {resendSeconds > 0 ? (
            <Text color="foregroundMuted" className="py-[11px] text-center">
              {t('auth.resendIn', { time: formatTimer(resendSeconds) })}
            </Text>
          ) : (
            <Button
              label={t('auth.resend')}
              variant="link"
              requiresConnection
              onPress={resendCode}
            />
          )}
        </>
      }
    >
      <Text variant="title">{t('auth.codeTitle')}</Text>
      <Text color="foregroundMuted">{t('auth.codeSent', { phone: formatPhone(phone) })}</Text>
      <CodeInput value={code} hasError={verification.isError} onChangeText={changeCode} />
      <FieldError message={verification.error && getErrorMessage(verification.error)} />
    </Screen>
  );
}

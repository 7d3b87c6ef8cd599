import { explain, Refusal, translator, languageOf, type Problem } from '@vanclerk/core';
import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, Unreachable } from '../../services/api';
import { StorageFailure } from '../../services/sync/queue';
import { FormatContext } from './useFormat';

export interface ErrorText {
  message: string;
  fields: Record<string, string>;
}

/** For where there are no fields to mark. */
export const reasonIn = ({ message, fields }: ErrorText) => Object.values(fields)[0] ?? message;

/** Puts whatever was thrown into the member's words: a rule's refusal, the server's, or a failure. */
export function useErrorText(): (error: unknown) => ErrorText {
  const { language } = useTranslation().i18n;
  // Before there is a business there is no currency, and no rule that speaks of amounts.
  const money = useContext(FormatContext)?.money ?? String;

  return useCallback(
    error => {
      const t = translator(languageOf(language));
      if (error instanceof ApiError) {
        return { message: error.message, fields: error.body.fields ?? {} };
      }
      if (error instanceof Refusal) {
        const words = (problem: Problem) => explain(problem, t, { money });
        const fields = Object.entries(error.details.fields ?? {}).map(([name, one]) => [
          name,
          words(one),
        ]);
        return { message: words(error.problem), fields: Object.fromEntries(fields) };
      }
      if (error instanceof Unreachable || error instanceof StorageFailure) {
        return {
          message: t(error instanceof Unreachable ? 'errors.unreachable' : 'errors.deviceFull'),
          fields: {},
        };
      }
      console.error(error);
      return { message: t('errors.unexpected'), fields: {} };
    },
    [language, money],
  );
}

import type { Account } from '@homeward/contracts/accounts';
import type { Language } from '@homeward/contracts/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../api/query-client';
import type { Mutation, Query } from '../../api/query-types';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';

export function useAccount(): Query<Account> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/account',
      {},
      { meta: { topics: ['account'], isPersisted: true } },
    ),
  );
}

export function useUpdateAccount(): Mutation<{ displayName?: string; language?: Language }> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.PATCH('/api/v1/account', { body }),
    meta: { topics: ['account'] },
  });
}

/**
 * Tells the server the language for emails. It ignores changes of the account's language, or two
 * phones with different languages would overwrite each other without end.
 */
export function useLanguageSync(): void {
  const { language } = useFormat();
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();
  const canSync = useIsOnline() && account !== undefined;

  const syncLanguage = useEffectEvent(() => {
    if (account?.language !== language) updateAccount.mutate({ language });
  });
  useEffect(() => {
    if (canSync) syncLanguage();
  }, [canSync, language]);
}

export function useRequestEmailCode(): Mutation<{ email: string }> {
  const { api } = useServices();
  return useMutation({ mutationFn: (body) => api.POST('/api/v1/account/email-codes', { body }) });
}

export function useConfirmEmail(): Mutation<{ email: string; verificationCode: string }> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.PUT('/api/v1/account/email', { body }),
    meta: { topics: ['account'] },
  });
}

export function useRemoveEmail(): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.DELETE('/api/v1/account/email'),
    meta: { topics: ['account'] },
  });
}

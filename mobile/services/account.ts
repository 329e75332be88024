import type { Account, Operator } from '@machiakari/core/api/account';
import type { Language } from '@machiakari/core/language';
import type { Http } from './http';

export async function loadAccount(http: Http, signal: AbortSignal): Promise<Account> {
  return (await http.get<Account>('/me', { signal })).data;
}

export async function sendLanguage(http: Http, language: Language): Promise<void> {
  await http.patch('/me', { language });
}

export async function loadAccountCopy(http: Http): Promise<unknown> {
  return (await http.get<unknown>('/me/export')).data;
}

export async function closeAccount(http: Http): Promise<void> {
  await http.delete('/me');
}

export async function loadOperator(http: Http, signal: AbortSignal): Promise<Operator> {
  return (await http.get<Operator>('/operator', { signal })).data;
}

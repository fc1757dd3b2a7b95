import { useMutation } from '@tanstack/react-query';

import accounts from '../accounts.json';
import { apiUrl } from '../apiUrl';

type Props = { onSignedIn(loginResponse: string): void };

async function requestLogin({ email, password }: (typeof accounts)[number]): Promise<string> {
  const response = await fetch(`${apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  if (!response.ok) throw new Error(`Sign-in as ${email} returned status ${response.status}`);
  return response.text();
}

export function AccountSwitcher({ onSignedIn }: Props) {
  const login = useMutation({ mutationFn: requestLogin, onSuccess: onSignedIn });

  return (
    <section className="accounts">
      <h2>Sign in as</h2>
      {accounts.map((account) => (
        <button key={account.email} className="row" title={account.email} onClick={() => login.mutate(account)}>
          {account.displayName}
          <span className="tag">{account.role}</span>
        </button>
      ))}
      {login.error && <p role="alert">{login.error.message}</p>}
    </section>
  );
}

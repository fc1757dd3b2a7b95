import { useQuery } from '@tanstack/react-query';

import { apiUrl } from '../apiUrl';

type Mail = { recipient: string; subject: string; body: string };

async function fetchMails(): Promise<Mail[]> {
  const response = await fetch(`${apiUrl}/dev/mailbox`);
  if (!response.ok) throw new Error(`GET /dev/mailbox returned status ${response.status}`);
  return response.json();
}

export function Mailbox() {
  const { data: mails = [], error } = useQuery({ queryKey: ['mailbox'], queryFn: fetchMails, refetchInterval: 2000 });

  return (
    <section className="mailbox">
      <h2>Mailbox</h2>
      {error && <p role="alert">{error.message}</p>}
      {mails.length === 0 && <p>Mail that the server sends appears here.</p>}
      {mails
        .map((mail, index) => (
          <details key={index} open={index === mails.length - 1}>
            <summary>
              {mail.subject}
              <small>{mail.recipient}</small>
            </summary>
            <pre>{mail.body}</pre>
          </details>
        ))
        .reverse()}
    </section>
  );
}

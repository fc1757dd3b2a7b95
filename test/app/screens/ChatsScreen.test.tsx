import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildConversation, buildMessage } from '../../support/factories/chat';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { renderApp } from '../../support/renderApp';

const account = buildAccount();
const zoe = buildPerson({ displayName: 'Zoë Müller', role: 'participant' });
const michael = buildPerson({ displayName: 'Michael Okafor' });
const formerTrainer = buildPerson({ displayName: 'Otto Former', active: false });
const directChat = buildConversation([account.id, zoe.id]);
const unusedChat = buildConversation([account.id, michael.id]);
const groupChat = buildConversation([account.id, zoe.id, michael.id], { title: 'Car pool' });

async function openChats() {
  const app = await renderApp({
    account,
    upserts: {
      people: [zoe, michael, formerTrainer],
      conversations: [directChat, unusedChat, groupChat],
      messages: [
        buildMessage(directChat, { text: 'Thanks', senderId: account.id, createdAt: '2027-01-04T08:00:00Z' }),
        buildMessage(groupChat, { text: 'Leaving at 7:10', sequence: 2, createdAt: '2027-01-05T08:00:00Z' }),
      ],
    },
  });
  await userEvent.press(screen.getByRole('tab', { name: /^Chat/ }));
  await screen.findByText('Car pool');
  return app;
}

function listRowLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^(Zoë Müller|Michael Okafor|Car pool|Otto Former),/ })
    .map(({ props }) => String(props['aria-label'] ?? props.accessibilityLabel));
}

test('chats with messages are listed latest first, with their last message', async () => {
  await openChats();

  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^Car pool, 1 unread, Michael: Leaving at 7:10, /),
    expect.stringMatching(/^Zoë Müller, You: Thanks, .*, Sent$/),
  ]);
});

test('the filter ignores case and accents', async () => {
  await openChats();

  await fireEvent.changeText(screen.getByLabelText('Search'), 'MULLER');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Zoë Müller/)]);
});

test('New chat offers active people with their roles', async () => {
  await openChats();

  await userEvent.press(screen.getByRole('button', { name: 'New chat' }));

  await screen.findByLabelText('Search by name');
  expect(listRowLabels()).toEqual(['Michael Okafor, Employee', 'Zoë Müller, Participant']);
});

test('New chat opens an existing conversation while offline', async () => {
  const { device } = await openChats();
  device.setState({ isOnline: false });
  await userEvent.press(screen.getByRole('button', { name: 'New chat' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Zoë Müller, Participant' }));

  expect(await screen.findByText('Thanks')).toBeOnTheScreen();
});

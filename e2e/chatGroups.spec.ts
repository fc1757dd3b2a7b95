import { getBubble, openMessageActions, sendMessages, startGroupChat, writeMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createUser } from './support/users';

async function createGroupChat() {
  const amira = await createUser('participant', 'Amira Yilmaz');
  const jonas = await createUser('participant', 'Jonas Novak');
  const priya = await createUser('participant', 'Priya Shah');
  const conversationId = await startGroupChat(amira, 'Car pool', [jonas, priya]);
  return { amira, jonas, conversationId, link: `conversations/${conversationId}` };
}

async function openNewChat({ page }: Phone): Promise<void> {
  await page.getByRole('tab', { name: /^Chat/ }).click();
  await page.getByRole('button', { name: 'New chat' }).click();
}

async function openSetting({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Group chat settings/ }).click();
  await page.getByRole('button', { name }).click();
}

test('a person found without accents gets the first message', async ({ openPhone }) => {
  const recipient = await openPhone(await createUser('employee', 'Renée Çavuşoğlu'));
  const sender = await openPhone(await createUser('participant', 'Amira Yilmaz'));
  await openNewChat(sender);

  await sender.page.getByRole('searchbox', { name: 'Search by name' }).fill('renee cavus');
  await sender.page.getByRole('button', { name: 'Renée Çavuşoğlu, Employee' }).click();
  await writeMessage(sender, 'May I ask something?');

  await recipient.page.getByRole('tab', { name: 'Chat, 1 new' }).click();
  await expect(recipient.page.getByRole('button', { name: /^Amira Yilmaz, 1 unread, May I ask/ })).toBeVisible();
});

test('several people make a group chat with a title', async ({ openPhone }) => {
  await createUser('participant', 'Gustav Ekdahl');
  const member = await openPhone(await createUser('participant', 'Greta Ekdahl'));
  const creator = await openPhone(await createUser('participant', 'Amira Yilmaz'));
  await openNewChat(creator);
  await creator.page.getByRole('button', { name: 'New group chat' }).click();

  await creator.page.getByRole('textbox', { name: 'Name of the chat' }).fill('Exam study circle');
  for (const name of ['Gustav Ekdahl', 'Greta Ekdahl']) {
    await creator.page.getByRole('searchbox', { name: 'Search by name' }).fill(name);
    await creator.page.getByRole('checkbox', { name }).click();
  }
  await creator.page.getByRole('button', { name: 'Create' }).click();

  await expect(creator.page.getByText('3 people')).toBeVisible();
  await member.page.getByRole('tab', { name: /^Chat/ }).click();
  await expect(member.page.getByText('Exam study circle')).toBeVisible();
});

test('the sender sees who has read a message', async ({ openPhone }) => {
  const { amira, jonas, conversationId, link } = await createGroupChat();
  await sendMessages(amira, conversationId, ['Leaving at 7:10']);
  const { page } = await openPhone(jonas, { link });
  await expect(page.getByText('Amira Yilmaz')).toBeVisible();
  const sender = await openPhone(amira, { link });
  await expect(sender.page.getByText(/· Read by 1$/)).toBeVisible();

  await openMessageActions(sender, 'Leaving at 7:10');
  await sender.page.getByRole('button', { name: 'Who has read it' }).click();

  await expect(sender.page.getByRole('dialog')).toContainText(/Jonas Novak.*Read.*Priya Shah.*Not yet/);
});

test('a new name reaches the other members', async ({ openPhone }) => {
  const { amira, jonas, link } = await createGroupChat();
  const otherMember = await openPhone(amira, { link });
  const phone = await openPhone(jonas, { link });
  await openSetting(phone, 'Rename');

  await phone.page.getByRole('textbox', { name: 'Name of the chat' }).fill('Car pool north');
  await phone.page.getByRole('button', { name: 'Save' }).click();

  await expect(otherMember.page.getByRole('heading', { name: 'Car pool north' })).toBeVisible();
});

test('an added member can read the chat', async ({ openPhone }) => {
  const { amira, jonas, conversationId, link } = await createGroupChat();
  await sendMessages(amira, conversationId, ['Leaving at 7:10']);
  const newcomer = await openPhone(await createUser('participant', 'Wanda Zielinska'), { link });
  await expect(newcomer.page.getByText('No access')).toBeVisible();
  const phone = await openPhone(jonas, { link });
  await openSetting(phone, 'Add people');

  await phone.page.getByRole('searchbox', { name: 'Search by name' }).fill('Wanda Zielinska');
  await phone.page.getByRole('checkbox', { name: 'Wanda Zielinska' }).click();
  await phone.page.getByRole('button', { name: 'Add 1 person' }).click();

  await expect(getBubble(newcomer, 'Leaving at 7:10')).toBeVisible();
});

test('leaving removes the chat from the phone', async ({ openPhone }) => {
  const { jonas, link } = await createGroupChat();
  const phone = await openPhone(jonas, { link });
  await openSetting(phone, 'Leave chat');

  await phone.page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(phone.page.getByText('No chats yet')).toBeVisible();
});

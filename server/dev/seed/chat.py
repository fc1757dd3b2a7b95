from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from dev.seed.centre import Centre
from dev.seed.images import Illustration, create_seed_image
from skillyard.auth.sessions import Viewer
from skillyard.chat.conversations import create_group_chat, open_direct_chat
from skillyard.chat.schemas import NewMessageRequest
from skillyard.chat.sending import Submission, send_messages
from skillyard.read_markers.updates import save_read_marker

AMIRA = "Amira Yilmaz"
DANIEL = "Daniel Kovac"
JONAS = "Jonas Novak"
LENA = "Lena Haddad"
MICHAEL = "Michael Okafor"
PRIYA = "Priya Shah"
SARA = "Sara Lindqvist"
TOBIAS = "Tobias Brandt"
ZOE = "Zoë Müller"

DAY_MINUTES = 24 * 60


class SeedMessage(NamedTuple):
    minutes_ago: int
    sender: str
    text: str
    illustration: Illustration | None = None
    unread_by: tuple[str, ...] = ()


class SeedChat(NamedTuple):
    members: list[str]
    messages: list[SeedMessage]
    title: str | None = None
    muted_by: tuple[str, ...] = ()


CHATS = [
    SeedChat(
        [AMIRA, LENA],
        [
            SeedMessage(8 * DAY_MINUTES + 40, LENA, "May we print your photo of the robotics lab in the newsletter?"),
            SeedMessage(8 * DAY_MINUTES + 20, AMIRA, "Of course."),
            SeedMessage(8 * DAY_MINUTES + 10, LENA, "I will put your name under it."),
            SeedMessage(8 * DAY_MINUTES, AMIRA, "Thank you!", unread_by=(LENA,)),
        ],
    ),
    SeedChat([AMIRA, TOBIAS], [SeedMessage(3 * DAY_MINUTES, TOBIAS, "Good work on the bracket.")]),
    SeedChat(
        [DANIEL, AMIRA, ZOE, JONAS],
        [
            SeedMessage(DAY_MINUTES + 90, ZOE, "The bridge is closed all week. Shall we start earlier?"),
            SeedMessage(DAY_MINUTES + 70, AMIRA, "Fine by me."),
            SeedMessage(DAY_MINUTES + 60, DANIEL, "Leaving at 7:10 tomorrow"),
        ],
        title="Car pool north",
        muted_by=(AMIRA,),
    ),
    SeedChat(
        [AMIRA, PRIYA],
        [
            SeedMessage(DAY_MINUTES + 15, AMIRA, "Did you get a picture of the oscilloscope?"),
            SeedMessage(DAY_MINUTES, PRIYA, "", illustration="waveform"),
        ],
    ),
    SeedChat(
        [AMIRA, MICHAEL],
        [
            SeedMessage(62, MICHAEL, "Good morning! How did the relay circuit go yesterday?"),
            SeedMessage(56, AMIRA, "Is this the right wiring?", illustration="circuit"),
            SeedMessage(45, MICHAEL, "Almost. The diode is the wrong way round."),
            SeedMessage(44, MICHAEL, "Turn it and measure again."),
            SeedMessage(40, AMIRA, "That was it, the relay switches now."),
        ],
    ),
    SeedChat(
        [PRIYA, AMIRA, JONAS, ZOE],
        [
            SeedMessage(DAY_MINUTES + 30, PRIYA, "Shall we revise together before the safety exam?"),
            SeedMessage(DAY_MINUTES + 26, ZOE, "Yes! The library is free after three."),
            SeedMessage(DAY_MINUTES + 20, AMIRA, "Here are last year’s questions: https://example.org/safety-exam"),
            SeedMessage(32, PRIYA, "I have booked the table by the window.", unread_by=(AMIRA, ZOE)),
            SeedMessage(30, JONAS, "Who has the formula sheet?", unread_by=(AMIRA, ZOE)),
        ],
        title="Exam study circle",
    ),
    SeedChat(
        [AMIRA, SARA],
        [
            SeedMessage(2 * DAY_MINUTES, AMIRA, "Could we talk about my placement at the next review?"),
            SeedMessage(8, SARA, "See you then. The link is in your calendar.", unread_by=(AMIRA,)),
        ],
    ),
    SeedChat(
        [JONAS, MICHAEL],
        [SeedMessage(20, JONAS, "My bus is late. I will be there in ten minutes.", unread_by=(MICHAEL,))],
    ),
]


async def seed_chat(centre: Centre) -> None:
    for chat in CHATS:
        conversation_id = await create_conversation(centre, chat=chat)
        for message in chat.messages:
            await create_message(centre, conversation_id=conversation_id, chat=chat, message=message)


def get_send_time(centre: Centre, message: SeedMessage) -> datetime:
    return centre.get_now() - timedelta(minutes=message.minutes_ago)


async def create_conversation(centre: Centre, *, chat: SeedChat) -> UUID:
    actor_id, *other_ids = (centre.users[name].id for name in chat.members)
    async with centre.begin_write(at=get_send_time(centre, chat.messages[0])) as transaction:
        if chat.title:
            conversation = await create_group_chat(
                transaction, actor_id=actor_id, request_id=uuid4(), title=chat.title, member_ids=other_ids
            )
        else:
            conversation = await open_direct_chat(transaction, actor_id=actor_id, user_id=other_ids[0])
        for name in chat.muted_by:
            await save_read_marker(transaction, user_id=centre.users[name].id, thread_id=conversation.id, muted=True)
    return conversation.id


async def create_message(centre: Centre, *, conversation_id: UUID, chat: SeedChat, message: SeedMessage) -> None:
    sender = centre.users[message.sender]
    async with centre.begin_write(at=get_send_time(centre, message)) as transaction:
        image_ids = []
        if message.illustration:
            image_ids = [await create_seed_image(transaction, owner_id=sender.id, illustration=message.illustration)]
        request = NewMessageRequest(id=uuid4(), conversation_id=conversation_id, text=message.text, image_ids=image_ids)
        await send_messages(transaction, submissions=[Submission(request, Viewer(sender, session_id=uuid4()))])
        for name in set(chat.members).difference(message.unread_by):
            await save_read_marker(
                transaction, user_id=centre.users[name].id, thread_id=conversation_id, read_sequence=transaction.version
            )

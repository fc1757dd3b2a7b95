from uuid import uuid4


async def request_save(editor, *, post_id=None, **fields):
    """Return the response to saving a post, which is published news unless `fields` say otherwise."""
    body = {"type": "news", "title": "Job fair", "body": "Bring your CV.", "published": True} | fields
    return await editor.client.put(f"/posts/{post_id or uuid4()}", json=body)


async def save_post(editor, **fields):
    return (await request_save(editor, **fields)).raise_for_status().json()


async def save_menu(editor, **fields):
    return await save_post(editor, **({"type": "menu", "menuWeek": "2027-W02"} | fields))

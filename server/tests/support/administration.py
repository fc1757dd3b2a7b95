import re

NEW_PASSWORD = "a-new-password"


async def invite_user(admin, *, name="Nora Weber", email="nora.weber@example.org", role="participant"):
    response = await admin.client.post("/users", json={"displayName": name, "email": email, "role": role})
    return response.raise_for_status().json()


async def update_user(admin, user_id, **changes):
    return await admin.client.patch(f"/users/{user_id}", json=changes)


def parse_code(mail):
    return re.search(r"^[A-Z0-9]{8}$", mail.body, re.MULTILINE).group()


async def redeem_code(client, *, email, code):
    return await client.post("/auth/reset/confirm", json={"email": email, "code": code, "password": NEW_PASSWORD})


async def sign_in(client, *, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def import_roster(admin, content, *, dry_run=False):
    files = {"file": ("roster.csv", content.encode() if isinstance(content, str) else content)}
    return await admin.client.post("/users/import", params={"dryRun": dry_run}, files=files)


async def set_photo(user, image_id):
    return await user.client.put("/profile/photo", json={"imageId": str(image_id)})


async def get_person(viewer, user_id):
    return (await viewer.cache.synchronize())["people"].get(user_id)


async def request_deletion(user):
    return (await user.client.post("/deletion-requests")).raise_for_status().json()


async def decide_request(admin, request, **body):
    return await admin.client.patch(f"/deletion-requests/{request['id']}", json=body)


async def erase_user(admin, user):
    return (await decide_request(admin, await request_deletion(user), state="done")).raise_for_status().json()

import ssl
import subprocess
from pathlib import Path

import aiohttp
import pytest

from dev.processes import find_free_port, run_server_process
from dev.programs import run_listening_program
from tests.support.sockets import RecordingSocket

pytestmark = pytest.mark.deployment

SITE_CONFIGURATION = (Path(__file__).parents[2] / "deploy" / "nginx.conf").read_text()
MAIN_CONFIGURATION = """
daemon off;
master_process off;
pid nginx.pid;
events {{}}
http {{
    client_body_temp_path body;
    proxy_temp_path proxy;
    {site}
}}
"""


@pytest.fixture
def certificate_path(tmp_path):
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -subj /CN=127.0.0.1"
    subprocess.run([*command.split(), "-addext", "subjectAltName=IP:127.0.0.1"], cwd=tmp_path, check=True)
    return tmp_path / "certificate.pem"


@pytest.fixture
async def proxy_url(environment, certificate_path, tmp_path):
    port = find_free_port()
    site = (
        SITE_CONFIGURATION.replace("127.0.0.1:8000", f"127.0.0.1:{environment['PORT']}")
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("/etc/ssl/skillyard", str(certificate_path.parent))
    )
    (tmp_path / "nginx.conf").write_text(MAIN_CONFIGURATION.format(site=site))
    nginx = run_listening_program("/usr/sbin/nginx", "-e", "stderr", "-p", tmp_path, "-c", "nginx.conf", port=port)
    async with run_server_process(environment), nginx:
        yield f"https://127.0.0.1:{port}"


@pytest.fixture
async def tls_session(certificate_path):
    connector = aiohttp.TCPConnector(ssl=ssl.create_default_context(cafile=certificate_path))
    async with aiohttp.ClientSession(connector=connector) as session:
        yield session


async def test_request_and_socket_event_pass_the_proxy(proxy_url, tls_session, participant):
    socket = RecordingSocket(http_session=tls_session)
    await socket.connect(proxy_url, token=participant.token)

    await tls_session.post(f"{proxy_url}/notifications/test", headers={"Authorization": f"Bearer {participant.token}"})

    assert (await socket.receive_event("notification:new"))["kind"] == "test"
    await socket.client.disconnect()

from skillyard.core.runtime import Runtime
from skillyard.meetings.providers.bigbluebutton import BigBlueButtonProvider
from skillyard.meetings.providers.built_in import BuiltInProvider
from skillyard.meetings.providers.interface import MeetingProvider


def select_provider(runtime: Runtime) -> MeetingProvider:
    settings = runtime.settings
    if settings.bigbluebutton_url and settings.bigbluebutton_secret:
        return BigBlueButtonProvider(
            base_url=settings.bigbluebutton_url,
            secret=settings.bigbluebutton_secret,
            logout_url=f"{settings.public_url}/rooms/left",
        )
    return BuiltInProvider(runtime)

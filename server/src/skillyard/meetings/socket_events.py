from skillyard.core.runtime import Runtime


def register_socket_events(runtime: Runtime) -> None:
    pass

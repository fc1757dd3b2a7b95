from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from skillyard.auth.dependencies import ClientAddress, CurrentUserManager, CurrentViewer
from skillyard.auth.password_codes import redeem_password_code, send_reset_code
from skillyard.auth.passwords import hash_password
from skillyard.auth.schemas import LoginRequest, LoginResponse, ResetConfirmationRequest, ResetRequest, UserSchema
from skillyard.auth.sessions import revoke_session, start_session
from skillyard.auth.throttling import clear_attempts, register_attempt
from skillyard.core.errors import NotAuthenticatedError
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_write
from skillyard.models.users import User

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, runtime: CurrentRuntime, user_manager: CurrentUserManager, address: ClientAddress
) -> LoginResponse:
    await register_attempt(runtime, purpose="password", email=body.email, address=address)
    user = await user_manager.find_user_by_credentials(email=body.email, password=body.password)
    async with begin_write(runtime) as transaction:
        # A reset or deactivation during the hash check must not leave a session behind.
        unchanged_user = user and await transaction.session.scalar(
            select(User)
            .where(User.id == user.id, User.hashed_password == user.hashed_password, User.is_active)
            .with_for_update(read=True)
        )
        if not unchanged_user:
            raise NotAuthenticatedError("email or password is wrong", code="invalid_credentials")
        await clear_attempts(transaction, purpose="password", email=body.email)
        token = start_session(transaction, user_id=unchanged_user.id)
    return LoginResponse(token=token, user=UserSchema.model_validate(unchanged_user))


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(runtime: CurrentRuntime, viewer: CurrentViewer) -> None:
    async with begin_write(runtime) as transaction:
        await revoke_session(transaction, session_id=viewer.session_id)


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(body: ResetRequest, runtime: CurrentRuntime, address: ClientAddress) -> None:
    await register_attempt(runtime, purpose="code_request", email=body.email, address=address)
    async with begin_write(runtime) as transaction:
        await send_reset_code(transaction, email=body.email)


@router.post("/reset/confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_password_reset(
    body: ResetConfirmationRequest, runtime: CurrentRuntime, address: ClientAddress
) -> None:
    await register_attempt(runtime, purpose="code", email=body.email, address=address)
    hashed_password = await hash_password(body.password)
    async with begin_write(runtime) as transaction:
        await redeem_password_code(transaction, email=body.email, code=body.code, hashed_password=hashed_password)

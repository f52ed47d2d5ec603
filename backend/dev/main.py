"""Development entry point: the real application with stand-ins for Google, the stores and SMTP."""

from app.application import create_app
from app.integrations import Integrations
from app.integrations.media_storage import FileSystemMediaStorage
from app.integrations.task_queue import CeleryTaskQueue, create_celery_app
from app.settings import load_settings
from app.worker import register_tasks
from dev.settings import DevSettings
from dev.stand_ins import ConsoleMailer, SandboxGoogleVerifier, SandboxReceiptVerifier

settings = load_settings(DevSettings)
celery_app = create_celery_app(settings)
integrations = Integrations(
    google_verifier=SandboxGoogleVerifier(),
    mailer=ConsoleMailer(settings.media_directory / "mail"),
    media_storage=FileSystemMediaStorage(settings.media_directory),
    receipt_verifier=SandboxReceiptVerifier(),
    task_queue=CeleryTaskQueue(celery_app),
)
register_tasks(celery_app, settings, integrations)
app = create_app(settings, integrations)

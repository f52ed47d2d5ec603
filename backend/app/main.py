"""Production entry point: `uvicorn app.main:app` and `celery -A app.main:celery_app worker --beat`."""

from app.application import create_app
from app.integrations import Integrations
from app.integrations.google_identity import GoogleAuthVerifier
from app.integrations.mail import SmtpMailer
from app.integrations.media_storage import FileSystemMediaStorage
from app.integrations.receipts import RejectingReceiptVerifier
from app.integrations.task_queue import CeleryTaskQueue, create_celery_app
from app.migrations import require_current_schema
from app.settings import Settings, load_settings
from app.worker import register_tasks

settings = load_settings(Settings)
require_current_schema(settings.database_url)
celery_app = create_celery_app(settings)
integrations = Integrations(
    google_verifier=GoogleAuthVerifier(settings.google_client_ids),
    mailer=SmtpMailer(settings),
    media_storage=FileSystemMediaStorage(settings.media_directory),
    receipt_verifier=RejectingReceiptVerifier(),
    task_queue=CeleryTaskQueue(celery_app),
)
register_tasks(celery_app, settings, integrations)
app = create_app(settings, integrations)

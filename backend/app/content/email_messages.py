"""The text of the e-mail messages that Sorrel sends.

They leave out the display name: anyone can register with another person's address, and must not be able
to send their own words to it.
"""

from datetime import timedelta

from app.integrations.mail import MailMessage
from app.models.accounts import EmailCodePurpose, Language, User

SUBJECTS = {
    Language.ENGLISH: "{code} is your Sorrel code",
    Language.SPANISH: "{code} es tu código de Sorrel",
}
INSTRUCTIONS = {
    Language.ENGLISH: {
        EmailCodePurpose.CONFIRM_EMAIL: "Welcome to Sorrel! Enter this code to confirm your e-mail:",
        EmailCodePurpose.RESET_PASSWORD: "Enter this code in Sorrel to choose a new password:",
    },
    Language.SPANISH: {
        EmailCodePurpose.CONFIRM_EMAIL: "¡Hola! Escribe este código en Sorrel para confirmar tu correo:",
        EmailCodePurpose.RESET_PASSWORD: "Escribe este código en Sorrel para elegir una contraseña nueva:",
    },
}
FOOTERS = {
    Language.ENGLISH: "It works for {minutes} minutes. If you didn't ask for it, ignore this message.",
    Language.SPANISH: "Es válido durante {minutes} minutos. Si no lo has pedido, ignora este mensaje.",
}


def compose_code_message(
    user: User, purpose: EmailCodePurpose, code: str, lifetime: timedelta
) -> MailMessage:
    footer = FOOTERS[user.language].format(minutes=lifetime // timedelta(minutes=1))
    return MailMessage(
        recipient=user.email,
        subject=SUBJECTS[user.language].format(code=code),
        body=f"{INSTRUCTIONS[user.language][purpose]}\n\n{code}\n\n{footer}\n",
    )

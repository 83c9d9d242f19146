from engawa.mail.mailer import Mail


class ConsoleMailer:
    """Prints the subject, which contains the sign-in code, instead of sending the mail."""

    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

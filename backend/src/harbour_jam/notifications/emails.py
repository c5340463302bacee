from harbour_jam.core.locale import LocalizedText
from harbour_jam.gateways.mailer import Email
from harbour_jam.notifications.models import Notification

FOOTER = LocalizedText(
    en="Open Harbour Jam for details. Choose your emails in Me > Notification settings.",
    zh_hant="詳情請開啟 Harbour Jam 查看。你可在「我的」>「通知設定」選擇接收哪些電郵。",
    zh_hans="详情请打开 Harbour Jam 查看。你可以在“我的”>“通知设置”中选择接收哪些邮件。",
)


def build_notification_email(notification: Notification) -> Email:
    locale = notification.user.locale
    return Email(
        recipient=notification.user.email,
        # A title can quote a user's text, and a header cannot contain a line break.
        subject=" ".join(notification.title[locale].split()),
        body=f"{notification.body[locale]}\n\n{FOOTER.format_text(locale)}",
    )

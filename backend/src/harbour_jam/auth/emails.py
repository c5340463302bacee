from harbour_jam.core.locale import Locale, LocalizedText
from harbour_jam.gateways.mailer import Email

CODE_SUBJECT = LocalizedText(
    en="{code} is your Harbour Jam sign-in code",
    zh_hant="你的 Harbour Jam 驗證碼：{code}",
    zh_hans="你的 Harbour Jam 验证码：{code}",
)
CODE_BODY = LocalizedText(
    en="Enter {code} in Harbour Jam to sign in. It works once, for 10 minutes.",
    zh_hant="請在 Harbour Jam 輸入 {code} 登入。驗證碼只可使用一次，10 分鐘內有效。",
    zh_hans="请在 Harbour Jam 输入 {code} 登录。验证码仅可使用一次，10 分钟内有效。",
)
CODE_FOOTER = LocalizedText(
    en="We will never ask you for this code. If you didn’t request it, ignore this email.",
    zh_hant="我們絕不會向你索取驗證碼。如非你本人操作，請忽略此電郵。",
    zh_hans="我们绝不会向你索要验证码。如非本人操作，请忽略这封邮件。",
)


def build_code_email(*, recipient: str, code: str, locale: Locale) -> Email:
    return Email(
        recipient=recipient,
        subject=CODE_SUBJECT.format_text(locale, code=code),
        body=CODE_BODY.format_text(locale, code=code),
        footer=CODE_FOOTER.format_text(locale),
        locale=locale,
    )

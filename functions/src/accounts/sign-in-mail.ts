import type { Language } from '../../../contract/enums';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../contract/limits';
import type { Mail } from '../senders/senders';

export function composeSignInMail(to: string, code: string, language: Language): Mail {
  const mailByLanguage: Record<Language, Mail> = {
    ar: {
      to,
      subject: 'رمز الدخول إلى ديمة',
      text: [
        `رمز الدخول إلى حسابك في ديمة: ${code}`,
        `يصلح لمرة واحدة خلال ${SIGN_IN_CODE_LIFETIME_MINUTES} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
      ].join('\n\n'),
    },
    en: {
      to,
      subject: 'Your Deemah sign-in code',
      text: [
        `Your Deemah sign-in code: ${code}`,
        `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this e-mail.`,
      ].join('\n\n'),
    },
  };
  return mailByLanguage[language];
}

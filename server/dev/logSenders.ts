import type { Logger } from 'pino';
import type { Mail, MailSender, SmsSender } from '../src/messaging/senders.js';

export interface LogSenders extends SmsSender, MailSender {
  /** The last sign-in code sent to each E.164 number. */
  codesByPhone: Map<string, string>;
  sentMails: Mail[];
}

/** Writes SMS and mail to the server log instead of sending them. */
export function createLogSenders(logger: Logger): LogSenders {
  const senders: LogSenders = {
    codesByPhone: new Map(),
    sentMails: [],
    async sendSms(phone, text) {
      senders.codesByPhone.set(phone, /\d{6}/.exec(text)?.[0] ?? '');
      logger.info(`SMS to ${phone}: ${text}`);
    },
    async sendMail(mail) {
      senders.sentMails.push(mail);
      logger.info(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
  return senders;
}

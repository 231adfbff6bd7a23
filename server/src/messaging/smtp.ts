import { createTransport } from 'nodemailer';
import type { Settings } from '../config/settings.js';
import type { MailSender, SmsSender } from './senders.js';

/** Shorter than the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailSender(settings: Settings): MailSender {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: (mail) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`SMTP delivery exceeded ${SMTP_TIMEOUT_MS} ms`)),
          SMTP_TIMEOUT_MS,
        );
        transport
          .sendMail({ ...mail, from: settings.SMTP_FROM })
          .then(() => resolve(), reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}

/** Sends each SMS as a mail to the gateway, with the ten-digit national number in the address. */
export function createGatewaySmsSender(settings: Settings, mailSender: MailSender): SmsSender {
  return {
    sendSms: (phone, text) =>
      mailSender.sendMail({
        to: settings.SMS_GATEWAY_ADDRESS.replace('{number}', phone.slice(-10)),
        subject: settings.SMS_SUBJECT,
        text,
      }),
  };
}

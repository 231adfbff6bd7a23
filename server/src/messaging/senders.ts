export interface SmsSender {
  /** `phone` is in E.164. */
  sendSms(phone: string, text: string): Promise<void>;
}

export interface Mail {
  to: string;
  subject?: string;
  text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

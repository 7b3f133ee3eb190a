import { createTransport } from 'nodemailer';
import type { Mailer } from '../context';

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  url: string;
  from: string;
}

/** Takes a function, because a deployed secret is readable only during an invocation. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMessage(message) {
      const { url, from } = getSettings();
      await createTransport(url).sendMail({ ...message, from });
    },
  };
}

import type { Mailer } from '@broodbook/server/mail/index'

export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
}

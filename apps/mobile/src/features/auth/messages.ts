import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  headline: ['Live better. Pay less.', 'Viva melhor. Pague menos.'],
  tagline: [
    'Your condo, your neighbors and every real of your fee, in one place.',
    'Seu condomínio, seus vizinhos e cada real da sua taxa em um só lugar.',
  ],
  email: ['E-mail', 'E-mail'],
  emailPlaceholder: ['you@example.com', 'voce@exemplo.com.br'],
  emailHint: ["No password. We'll send you a code.", 'Sem senha. Enviaremos um código.'],
  sendCode: ['Send me a code', 'Enviar código'],
  checkMail: ['Check your e-mail', 'Confira seu e-mail'],
  codeSentTo: [
    'Type the 6-digit code we sent to {{email}}, or open the link in the message.',
    'Digite o código de 6 dígitos que enviamos para {{email}} ou abra o link da mensagem.',
  ],
  code: ['Code digit', 'Dígito do código'],
  signIn: ['Sign in', 'Entrar'],
  resend: ['Send a new code', 'Enviar novo código'],
  resent: ['New code sent', 'Novo código enviado'],
});

export const feedErrors = {
  post_removed: ['This was removed.', 'Isto foi removido.'],
  notice_reminded_recently: [
    'A reminder went out less than an hour ago.',
    'Um lembrete foi enviado há menos de uma hora.',
  ],
} as const;

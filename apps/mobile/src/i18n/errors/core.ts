export const coreErrors = {
  offline: [
    "Can't reach Varanda. Check your connection.",
    'Sem acesso ao Varanda. Confira sua conexão.',
  ],
  timeout: ['The server took too long to answer.', 'O servidor demorou demais para responder.'],
  unavailable: ['Varanda is unavailable right now.', 'O Varanda está indisponível no momento.'],
  internal_error: ['Something went wrong on our side.', 'Algo deu errado do nosso lado.'],
  invalid_input: [
    "Some of this isn't valid. Check it and try again.",
    'Algum dado não é válido. Confira e tente de novo.',
  ],
  invalid_signature: ["That request couldn't be verified.", 'Não foi possível validar o pedido.'],
  idempotency_key_reused: ['That was already sent.', 'Isso já foi enviado.'],
  not_found: [
    "This doesn't exist any more, or isn't shared with you.",
    'Isto não existe mais ou não está disponível para você.',
  ],
  too_large: ['That is too large to send (10 MB at most).', 'Grande demais (no máximo 10 MB).'],
  rate_limited: [
    'Too many tries. Wait a while and try again.',
    'Muitas tentativas. Aguarde um pouco e tente de novo.',
  ],
  role_forbidden: ["Your role can't do this.", 'Sua função não permite fazer isso.'],
  session_invalid: ['Please sign in again.', 'Entre novamente.'],
  mail_unavailable: [
    "We couldn't send the e-mail right now.",
    'Não conseguimos enviar o e-mail agora.',
  ],
  email_refused: [
    "We can't send mail to that address. Check it, or use another one.",
    'Não conseguimos enviar para esse e-mail. Confira o endereço ou use outro.',
  ],
  code_wrong: ["That code isn't right.", 'Esse código não está correto.'],
  code_expired: ['That code has expired. Ask for a new one.', 'O código expirou. Peça um novo.'],
  code_locked: [
    'Too many wrong tries. Ask for a new code.',
    'Muitas tentativas erradas. Peça um novo código.',
  ],
  link_expired: ['This link has expired. Reload the screen.', 'O link expirou. Recarregue a tela.'],
  file_unreadable: [
    "That file isn't a photo or PDF we can read.",
    'Esse arquivo não é uma foto ou um PDF legível.',
  ],
  photo_too_large: [
    'That photo is too large (5 MB and 50 megapixels at most).',
    'A foto é grande demais (no máximo 5 MB e 50 megapixels).',
  ],
  import_unreadable: [
    "We couldn't read that file. Save it as CSV or XLSX and try again.",
    'Não conseguimos ler o arquivo. Salve como CSV ou XLSX e tente de novo.',
  ],
  import_too_large: [
    'That file is too large (20,000 rows at most). Split it up.',
    'O arquivo é grande demais (no máximo 20.000 linhas). Divida-o.',
  ],
} as const;

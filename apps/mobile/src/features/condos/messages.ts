import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  managersOnly: ['This is for the condo’s staff', 'Esta área é da administração'],
  noCondoTitle: ['Create or join a condo', 'Crie ou entre em um condomínio'],
  noCondoText: [
    'Have an invite code? Join your neighbors. Run a building? Set it up in minutes.',
    'Tem um código de convite? Junte-se aos vizinhos. É síndico? Cadastre o prédio em minutos.',
  ],
  joinCondo: ['Join a condo', 'Entrar em um condomínio'],
  createCondo: ['Create a condo', 'Criar um condomínio'],
  awaitingApproval: ['Awaiting approval', 'Aguardando aprovação'],
  awaitingText: [
    "The manager has your request. You'll be let in as soon as it is approved.",
    'O síndico recebeu seu pedido. Você entra assim que ele for aprovado.',
  ],
  withdrawRequest: ['Withdraw request', 'Cancelar pedido'],
  withdrawTitle: ['Withdraw your request?', 'Cancelar seu pedido?'],
  withdrawText: [
    'To join {{name}} later, you will need its invite code again.',
    'Para entrar em {{name}} depois, você vai precisar de novo do código de convite.',
  ],
  myCondos: ['My condos', 'Meus condomínios'],
  findCondo: ['Find a condo', 'Buscar condomínio'],

  inviteCode: ['Invite code', 'Código de convite'],
  inviteCodeHint: [
    'The 8 characters that your manager shared.',
    'Os 8 caracteres que o síndico compartilhou.',
  ],
  scanQr: ['Scan QR code', 'Ler QR code'],
  cameraRefused: [
    'Camera access is off, so type the code.',
    'O acesso à câmera está desativado. Digite o código.',
  ],
  yourLink: ['You are', 'Você é'],
  staff: ['Staff', 'Funcionário'],
  askToJoin: ['Ask to join', 'Pedir para entrar'],

  condoName: ['Condo name', 'Nome do condomínio'],
  city: ['City', 'Cidade'],
  state: ['State', 'Estado'],
  timeZone: ['Time zone', 'Fuso horário'],
  timeZoneHint: ['Due dates and bookings follow it.', 'Vale para vencimentos e reservas.'],
  'America/Noronha': ['Noronha', 'Noronha'],
  'America/Sao_Paulo': ['Brasília', 'Brasília'],
  'America/Manaus': ['Amazon', 'Amazonas'],
  'America/Rio_Branco': ['Acre', 'Acre'],
  createWithUnits_one: ['Create with {{count}} unit', 'Criar com {{count}} unidade'],
  createWithUnits_other: ['Create with {{count}} units', 'Criar com {{count}} unidades'],
  settings: ['Condo settings', 'Dados do condomínio'],

  inviteTitle: ['Invite residents', 'Convidar moradores'],
  inviteText: [
    'Residents scan this or type the code. You approve each request.',
    'Os moradores leem o QR code ou digitam o código. Você aprova cada pedido.',
  ],
  inviteQr: ['Invite QR code', 'QR code do convite'],
  shareInvite: ['Share invite', 'Compartilhar convite'],
  inviteMessage: [
    'Join {{name}} on Varanda with the code {{code}}: {{link}}',
    'Entre em {{name}} no Varanda com o código {{code}}: {{link}}',
  ],
  copyCode: ['Copy', 'Copiar'],
  newCode: ['New code', 'Novo código'],
  newCodeTitle: ['Replace the invite code?', 'Trocar o código de convite?'],
  newCodeText: [
    '{{code}} and its QR code stop working. Current members stay.',
    '{{code}} e seu QR code deixam de funcionar. Os membros atuais continuam.',
  ],
  replaceCode: ['Replace code', 'Trocar código'],

  members: ['Members', 'Membros'],
  findMember: ['Name, e-mail or unit', 'Nome, e-mail ou unidade'],
  activeMembers: ['Active', 'Ativos'],
  pendingMembers: ['Waiting', 'Aguardando'],
  noPending: ['Nobody is waiting', 'Ninguém aguardando'],
  noPendingText: [
    'Share the invite so that residents can ask to join.',
    'Compartilhe o convite para que os moradores peçam para entrar.',
  ],
  approve: ['Approve', 'Aprovar'],
  reject: ['Reject', 'Recusar'],
  approved: ['{{name}} was approved', '{{name}} agora faz parte'],
  make_manager: ['Make manager', 'Tornar síndico'],
  make_resident: ['Make resident', 'Tornar morador'],
  make_concierge: ['Make concierge', 'Tornar porteiro'],
  role_manager: [
    '{{name}} will see every charge and can change money, members and settings.',
    '{{name}} verá todas as cobranças e poderá alterar finanças, membros e configurações.',
  ],
  role_resident: [
    '{{name}} will have only the access of a resident.',
    '{{name}} terá apenas o acesso de morador.',
  ],
  role_concierge: [
    "{{name}} will log packages, and won't see other people's charges.",
    '{{name}} registrará encomendas e não verá cobranças de outras pessoas.',
  ],
  handOver: ['Hand over as manager', 'Passar o cargo de síndico'],
  handOverText: [
    '{{name}} becomes the manager and you step down. You stay as a resident if you have a unit here; otherwise you leave the condo.',
    '{{name}} assume como síndico e você deixa o cargo. Se tiver unidade aqui, você continua como morador; se não, sai do condomínio.',
  ],
  removeMember: ['Remove from condo', 'Remover do condomínio'],
  removeMemberText: [
    '{{name}} loses access now. Their future bookings and open group purchases are cancelled. Debts stay with the unit.',
    '{{name}} perde o acesso agora. Reservas futuras e compras coletivas abertas são canceladas. Os débitos ficam com a unidade.',
  ],
  leave: ['Leave', 'Sair'],
  leaveTitle: ['Leave {{name}}?', 'Sair de {{name}}?'],
  leaveText: [
    'Your future bookings and open group purchases here are cancelled. To come back you need a new approval.',
    'Suas reservas futuras e compras coletivas abertas aqui são canceladas. Para voltar, será preciso nova aprovação.',
  ],
  myRoles: ['In {{name}}', 'Seus vínculos: {{name}}'],
  addMyUnit: ['Add my unit', 'Adicionar minha unidade'],
});

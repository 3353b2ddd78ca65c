import { defineMessages } from '@/i18n/messages';

export const tJoint = defineMessages({
  purchases: ['Joint purchases', 'Compras conjuntas'],
  purchase: ['Joint purchase', 'Compra conjunta'],
  empty: ['Buy with other buildings', 'Compre com outros prédios'],
  emptyText: [
    'Pool gas, tank cleaning or extinguisher refills, and lower the condo fee.',
    'Junte pedidos de gás, limpeza de caixa d’água ou recarga de extintores e pague menos.',
  ],
  create: ['New purchase', 'Abrir compra'],
  createTitle: ['New joint purchase', 'Nova compra conjunta'],
  createConfirm: ['Open and invite condos', 'Abrir e convidar condomínios'],
  product: ['Supply or service', 'Produto ou serviço'],
  category: ['Expense category', 'Categoria da despesa'],
  enterCode: ['Enter a code', 'Usar código'],
  code: ['Invitation code', 'Código do convite'],
  codeText: [
    "The other condos will see only your condo's name and quantity.",
    'Os outros condomínios verão apenas o nome e a quantidade do seu.',
  ],
  condoCount_one: ['{{count}} condo', '{{count}} condomínio'],
  condoCount_other: ['{{count}} condos', '{{count}} condomínios'],
  condos: ['Condos', 'Condomínios'],
  undecided: ['No order', 'Sem pedido'],
  invite: ['Invite a condo', 'Convidar um condomínio'],
  inviteMessage: [
    'Join our purchase of {{title}} on Varanda with the code {{code}}: {{link}}',
    'Participe da nossa compra de {{title}} no Varanda com o código {{code}}: {{link}}',
  ],
  addCompanyCondos_one: ['Add {{count}} company condo', 'Incluir {{count}} condomínio da carteira'],
  addCompanyCondos_other: [
    'Add {{count}} company condos',
    'Incluir {{count}} condomínios da carteira',
  ],
  ourOrder: ['Our order', 'Nosso pedido'],
  commit: ['Commit for the building', 'Pedir pelo condomínio'],
  change: ['Change our order', 'Alterar nosso pedido'],
  previousPrice: ['Unit price paid before', 'Preço unitário pago antes'],
  previousPriceHint: [
    'The saving is measured against this. No other condo sees it.',
    'A economia é medida sobre ele. Nenhum outro condomínio o vê.',
  ],
  cost: ['Cost', 'Custo'],
  expectedSaving: ['Estimated saving', 'Economia estimada'],
  saving: ['Saved', 'Economia'],
  deliveredQty: ['Quantity received', 'Quantidade recebida'],
  deliveryText: [
    'This books an expense of {{amount}} today and adds the result to Savings.',
    'Isto lança hoje uma despesa de {{amount}} e soma o resultado à Economia.',
  ],
});

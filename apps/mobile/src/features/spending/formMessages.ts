import { defineMessages } from '@/i18n/messages';

export const tForm = defineMessages({
  addExpense: ['Add expense', 'Lançar despesa'],
  saveExpense: ['Save expense', 'Salvar despesa'],
  amount: ['Amount', 'Valor'],
  supplier: ['Supplier', 'Fornecedor'],
  description: ['Description', 'Descrição'],
  descriptionPlaceholder: ['E.g. Water bill', 'Ex.: Conta de água'],
  category: ['Category', 'Categoria'],
  date: ['Date paid', 'Data do pagamento'],
  fund: ['Paid from', 'Pago com'],
  consumption: ['Consumption ({{unit}})', 'Consumo ({{unit}})'],
  consumptionHint: [
    'Optional. It tells a tariff rise from a leak.',
    'Opcional. Ajuda a distinguir reajuste de vazamento.',
  ],
  receipt: ['Receipt', 'Comprovante'],
  repeats: ['Repeats every month', 'Repete todo mês'],
  repeatsHint: ['It comes up as a draft to confirm', 'Aparece como rascunho para confirmar'],
  restrict: ['Only managers see the receipt', 'Só a administração vê o comprovante'],
  restrictHint: ['The amount stays public', 'O valor continua público'],
  restriction: ['Reason residents will see', 'Motivo que os moradores verão'],
  defaultRestriction: ['It holds personal data', 'Contém dados pessoais'],
});

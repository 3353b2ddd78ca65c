import type { ImportProblem } from '@varanda/api';
import { ListGroup, ListRow, Section } from '@varanda/ui';
import { joinParts } from '@/i18n/format';
import { defineMessages } from '@/i18n/messages';

const t = defineMessages({
  title_one: ['{{count}} thing to fix', '{{count}} ponto a corrigir'],
  title_other: ['{{count}} things to fix', '{{count}} pontos a corrigir'],
  row: ['Row {{row}}', 'Linha {{row}}'],
  missing_columns: [
    'No header row was found. Name the columns: {{value}}',
    'Não encontramos o cabeçalho. Nomeie as colunas: {{value}}',
  ],
  duplicate_column: ['Two columns are called “{{value}}”', 'Há duas colunas chamadas “{{value}}”'],
  no_rows: ['There are no rows to import', 'Não há linhas para importar'],
  missing_value: ['A value is missing', 'Falta um valor'],
  extra_cells: [
    'The row has more cells than the header',
    'A linha tem mais células que o cabeçalho',
  ],
  too_long: ['“{{value}}” is too long', '“{{value}}” é longo demais'],
  invalid_number: ['“{{value}}” is not a valid number', '“{{value}}” não é um número válido'],
  ambiguous_number: [
    '“{{value}}” is ambiguous. Write it like 1.234,00',
    '“{{value}}” é ambíguo. Escreva como 1.234,00',
  ],
  not_positive: ['“{{value}}” must be above zero', '“{{value}}” deve ser maior que zero'],
  invalid_date: [
    '“{{value}}” is not a day/month/year date',
    '“{{value}}” não é uma data dia/mês/ano',
  ],
  duplicate_unit: ['Unit {{value}} appears twice', 'A unidade {{value}} aparece duas vezes'],
  unknown_unit: ['The condo has no unit {{value}}', 'O condomínio não tem a unidade {{value}}'],
  too_many_units: [
    '{{value}} units is over the limit of 5,000',
    '{{value}} unidades passam do limite de 5.000',
  ],
  fraction_sum: [
    'The fractions add up to {{value}}, not 1 or 100%',
    'As frações somam {{value}}, e não 1 ou 100%',
  ],
});

/** A table without a header reports column indexes, which the user never saw. */
function isColumnName(column: string | null): boolean {
  return !/^\d*$/.test(column ?? '');
}

export function ImportProblems({ problems }: { problems: ImportProblem[] }) {
  if (problems.length === 0) return null;
  return (
    <Section title={t('title', { count: problems.length })}>
      <ListGroup>
        {problems.map(({ code, message, row, column, value }) => (
          <ListRow
            key={message}
            icon="alert-circle"
            tone="danger"
            title={t(code, { value: value ?? '' })}
            subtitle={joinParts(row !== null && t('row', { row }), isColumnName(column) && column)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

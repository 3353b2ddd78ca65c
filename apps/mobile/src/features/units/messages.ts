import { defineMessages } from '@/i18n/messages';

export const tUnits = defineMessages({
  title: ['Units and fractions', 'Unidades e frações'],
  generate: ['Generate from floors', 'Gerar por andares'],
  generateText: ['Blocks × floors × units per floor', 'Blocos × andares × unidades por andar'],
  importFile: ['Import a file', 'Importar arquivo'],
  importFileText: ['CSV or Excel, with fractions or areas', 'CSV ou Excel, com frações ou áreas'],
  paste: ['Paste a list', 'Colar uma lista'],
  pasteText: ['From a spreadsheet or a message', 'De uma planilha ou mensagem'],
  pasteLabel: ['One unit per line', 'Uma unidade por linha'],
  addUnit: ['Add a unit', 'Adicionar unidade'],
  addUnitText: ['Type them one at a time', 'Digite uma de cada vez'],
  editUnit: ['Edit unit', 'Editar unidade'],
  replaceList: ['Replace the list', 'Substituir a lista'],
  splitEqually: ['Split equally', 'Dividir igualmente'],
  useList: ['Use this list', 'Usar esta lista'],
  blocks: ['Blocks', 'Blocos'],
  blocksHint: [
    'Separate them with commas. Leave empty for a single building.',
    'Separe por vírgulas. Deixe em branco se houver um só prédio.',
  ],
  floors: ['Floors', 'Andares'],
  unitsPerFloor: ['Units per floor', 'Unidades por andar'],
  block: ['Block', 'Bloco'],
  number: ['Number', 'Número'],
  fraction: ['Fraction', 'Fração ideal'],
  fractionHint: [
    'Like 0.0125, 1.25% or 1/80. Leave every unit empty for equal shares.',
    'Como 0,0125, 1,25% ou 1/80. Deixe todas em branco para partes iguais.',
  ],
  source_equal: ['Every unit pays an equal share', 'Todas as unidades pagam partes iguais'],
  source_given: ['The fractions add up to 100%', 'As frações somam 100%'],
  source_area: ['Fractions follow each unit’s area', 'As frações seguem a área de cada unidade'],
  normalized: [
    'The fractions added up to {{sum}}, so they were scaled to 100%',
    'As frações somavam {{sum}} e foram ajustadas para 100%',
  ],
  futureOnly: [
    'Changes apply to fees issued from now on.',
    'As alterações valem para as taxas emitidas a partir de agora.',
  ],
});

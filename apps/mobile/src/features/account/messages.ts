import { defineMessages } from '@/i18n/messages';

export const t = defineMessages({
  setupTitle: ['About you', 'Sobre você'],
  profile: ['Profile', 'Perfil'],
  name: ['Your name', 'Seu nome'],
  nameHint: ['This is what your neighbors will see.', 'É assim que seus vizinhos verão você.'],
  addPhoto: ['Add a photo', 'Adicionar foto'],
  changePhoto: ['Change photo', 'Trocar foto'],
  removePhoto: ['Remove photo', 'Remover foto'],
  role: ['How will you use Varanda?', 'Como você vai usar o Varanda?'],
  resident: ['Resident', 'Morador'],
  residentText: [
    'I live in, own or work in a condo',
    'Moro, tenho imóvel ou trabalho no condomínio',
  ],
  manager: ['Manager', 'Síndico'],
  managerText: ['I run a condo', 'Administro um condomínio'],
  company: ['Administration company', 'Administradora'],
  companyText: ['We run several condos', 'Cuidamos de vários condomínios'],
  provider: ['Service provider', 'Prestador de serviço'],
  providerText: ['I offer services to condos', 'Atendo condomínios e moradores'],
  signOut: ['Sign out', 'Sair'],
  signOutTitle: ['Sign out of this phone?', 'Sair deste celular?'],
  signOutText: [
    'Drafts and data saved for offline use will be erased from it.',
    'Rascunhos e dados salvos para uso offline serão apagados dele.',
  ],
  security: ['Account', 'Conta'],
  signOutOthers: ['Sign out other devices', 'Sair dos outros aparelhos'],
  signOutOthersText: ['Use this if you lost a phone', 'Use se você perdeu um celular'],
  signedOutOthers: ['Other devices were signed out', 'Os outros aparelhos foram desconectados'],
});

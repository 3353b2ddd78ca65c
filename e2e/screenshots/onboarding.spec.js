import { defineScreenshots } from '../support/camera';
import { findField, tap } from '../support/fixtures';

defineScreenshots('onboarding', async ({ api, signIn, open, capture, pick }) => {
  const signedOut = await open(null, '/');
  await capture(signedOut, '1-welcome');
  await capture(signedOut, '2-code', '/verify?email=ana%40example.com');
  await capture(await open(await signIn('newcomer'), '/'), '3-profile-setup');

  const page = await open(await api.createUser('Paula Andrade', 'manager'), '/feed');
  await capture(page, '4-no-condo');
  await capture(page, '5-join', '/join?code=VARANDA2');
  await capture(page, '6-create', '/condos/new');
  await findField(page, pick('Condo name', 'Nome do condomínio')).fill('Edifício Acácias');
  await findField(page, pick('City', 'Cidade')).fill('Salvador');
  await tap(page, /^(State|Estado): /);
  await capture(page, '6-state');
  await tap(page, 'Bahia (BA)');
  await tap(page, pick('Continue', 'Continuar'));
  await capture(page, '7-unit-sources');
  await tap(page, pick('Generate from floors', 'Gerar por andares'));
  await findField(page, pick('Floors', 'Andares')).fill('8');
  await findField(page, pick('Units per floor', 'Unidades por andar')).fill('4');
  await capture(page, '8-generate');
  await tap(page, pick('Use this list', 'Usar esta lista'));
  await capture(page, '9-units');
  await tap(page, '101');
  await capture(page, '10-unit');
  await tap(page, pick('Close', 'Fechar'));
  await tap(page, pick('More actions', 'Mais ações'));
  await capture(page, '11-unit-menu');
  await tap(page, pick('Paste a list', 'Colar uma lista'));
  await findField(page, pick('One unit per line', 'Uma unidade por linha')).fill('A-101\nA-101');
  await tap(page, pick('Use this list', 'Usar esta lista'));
  await capture(page, '12-paste');
});

defineScreenshots('condo', async ({ signIn, open, capture, pick }) => {
  await capture(await open(await signIn('pending'), '/feed'), '1-awaiting-approval');
  const page = await open(await signIn('manager'), '/more');
  await capture(page, '2-more');
  await capture(page, '3-invite', '/invite');
  await capture(page, '4-members', '/members');
  await tap(page, pick('More actions', 'Mais ações'));
  await capture(page, '4-member-menu');
  await tap(page, pick('Remove from condo', 'Remover do condomínio'));
  await capture(page, '4-remove-member');
  await capture(page, '5-pending-members', '/members?status=pending');
  await capture(page, '6-settings', '/condo-settings');
  await capture(page, '7-switcher', '/condos');
  await capture(page, '8-profile', '/profile');
  await capture(page, '9-privacy', '/privacy');
  await capture(page, '10-audit', '/audit');
});

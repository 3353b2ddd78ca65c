/** Signs up a plumber who serves São Paulo. The client also has its `providerId`. */
export async function createPlumber(api, name) {
  const user = await api.createUser(name, 'provider');
  const { profile } = await user.put('/me/provider', {
    categories: ['plumbing'],
    description: 'Leaks and heaters.',
    servesCities: [{ name: 'São Paulo', state: 'SP' }],
  });
  return Object.assign(user, { providerId: profile.id });
}

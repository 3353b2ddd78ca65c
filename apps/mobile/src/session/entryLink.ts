/** The deep link that a signed-out user opened, such as an invite; resumed after sign-in. */
let entryLink: string | null = null;

export function saveEntryLink(href: string): void {
  entryLink = href === '/' ? null : href;
}

export function takeEntryLink(): string | null {
  const href = entryLink;
  entryLink = null;
  return href;
}

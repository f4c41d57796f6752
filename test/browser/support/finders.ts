import type { Page } from '@playwright/test';

/** Finds things as a person would: by their words, on the layer in front. */
export function finders(page: Page) {
  const front = page
    .locator('[aria-modal="true"]')
    .or(page.locator('#root'))
    .last();
  const role = (kind, name?: string | RegExp) =>
    front.getByRole(kind, { name, exact: true });
  const button = (name: string | RegExp) => role('button', name);
  const field = (label: string | RegExp) =>
    front.getByLabel(label, { exact: true }).filter({ visible: true });

  return {
    page,
    role,
    button,
    field,
    /** Visible text: a part of it, or a pattern. */
    text: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    tap: (name: string | RegExp) => button(name).click(),
    tab: (name: string) => role('tab', name).click(),

    /** Signs in through the screen. */
    async signIn({ email, password }) {
      await field('E-mail').fill(email);
      await field('Password').fill(password);
      await button('Sign in').click();
    },
  };
}

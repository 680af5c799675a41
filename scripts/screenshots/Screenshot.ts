import type { Page } from 'playwright-core';

export type Step = (page: Page) => Promise<unknown>;

export interface Screenshot {
  name: string;
  /** Launch options of the dev entry, such as `scenario=paid&flags=full-disk`. */
  query: string;
  steps?: Step[];
}

type Role = Parameters<Page['getByRole']>[0];

/** Presses the topmost control whose accessible name contains `name`. */
export function pressControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name }).last().click();
}

export function openTab(name: string): Step {
  return (page) => page.getByRole('tab', { name, exact: true }).last().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).last().waitFor();
}

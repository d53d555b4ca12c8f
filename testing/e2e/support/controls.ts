import type {Page} from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Taps the last such button, which is the one on top when a sheet repeats a page's. */
export const tap = (page: Page, name: string) => button(page, name).last().click();

import type { Locator, Page } from '@playwright/test';

export function getButton(container: Page | Locator, name: string | RegExp): Locator {
  return container.getByRole('button', { name, exact: true });
}

export function getField(container: Page | Locator, name: string): Locator {
  return container.getByRole('textbox', { name, exact: true });
}

export function pressButton(container: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(container, name).click();
}

export function enterText(container: Page | Locator, name: string, text: string): Promise<void> {
  return getField(container, name).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

import type { FileChooser, Locator, Page } from '@playwright/test';

/** The last match belongs to the topmost screen or dialog. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Clicks `control` and sets `file` in the file chooser that it opens. */
export async function chooseFile(control: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(file);
}

import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

export function pressControl(name: string, role: 'button' | 'radio' = 'button'): Step {
  return (page) =>
    page
      .getByRole(role, { name: new RegExp(`^${name}`) })
      .last()
      .click();
}

export function fillField(name: string, text: string): Step {
  return (page) =>
    page
      .getByRole('textbox', { name: new RegExp(`^${name}`) })
      .last()
      .fill(text);
}

function pressTestId(testId: string): Step {
  return (page) => page.getByTestId(testId).last().click();
}

export function scrollToText(text: string): Step {
  return (page) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
}

function chooseFile(buttonName: string, name: string, mimeType: string, text: string): Step {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(buttonName)(page),
    ]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(text) });
  };
}

export function chooseCsvFile(text: string): Step {
  return chooseFile('Choose file', 'weights.csv', 'text/csv', text);
}

export function chooseBackupFile(text: string): Step {
  return chooseFile('Restore', 'backup.json', 'application/json', text);
}

export const failOnlineRequests: Step = (page) =>
  page.route(/^https:/, (route) => route.fulfill({ status: 503 }));
export const failStorageWrites: Step = (page) =>
  page.evaluate(
    'Storage.prototype.setItem = () => { throw new Error("QuotaExceededError"); }; null',
  );

export function pickReplacement(query: string, usdaNumber: string): Step[] {
  return [
    pressControl('Replacement'),
    fillField('Search', query),
    pressTestId(`food-${usdaNumber}`),
  ];
}

import type {Locator, Page} from '@playwright/test';
import type {Snapshot} from '@/contract/snapshot';
import {createSeededDatabase} from '@/test/helpers/createSeededDatabase';
import {createI18n} from '@/utils/i18n/createI18n';
import type {Language} from '@/utils/i18n/types/Language';
import {storeDatabaseFile} from './storeDatabaseFile';

/** Drives the browser preview through the labels that a user sees, in either language. */
export class AppPage {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  async launchApp(snapshot?: Snapshot, setupSql = '') {
    if (snapshot) {
      const {connection} = await createSeededDatabase(snapshot);
      connection.exec(setupSql);
      await storeDatabaseFile(this.page, connection.export());
    }
    await this.page.goto('/');
    await this.page.getByRole('tablist').waitFor();
  }

  async reloadApp() {
    // The preview copies its database to IndexedDB once the browser is idle.
    await this.page.waitForTimeout(1000);
    await this.page.reload();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true}).first();
  }

  async waitForTouchInput() {
    await this.page.getByTestId('touch-blocker').first().waitFor({state: 'detached'});
  }

  async tapElement(locator: Locator) {
    await locator.waitFor();
    await this.waitForTouchInput();
    await locator.tap();
  }

  async pressButton(name: string | RegExp) {
    await this.tapElement(this.getButton(name));
  }

  /** Presses the first row whose label contains `text`. */
  async pressRow(text: string) {
    await this.tapElement(this.page.getByRole('button', {name: text}).first());
  }

  async pressDialogButton(name: string) {
    await this.page.getByRole('alertdialog').getByRole('button', {name, exact: true}).tap();
  }

  async selectOption(name: string) {
    await this.tapElement(this.page.getByRole('radio', {name, exact: true}));
  }

  async toggleSwitch(name: string) {
    await this.tapElement(this.page.getByRole('switch', {name, exact: true}));
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', {name, exact: true}).fill(text);
  }

  async openTab(tab: 'records' | 'performers' | 'stats' | 'settings') {
    await this.tapElement(this.page.getByRole('tab', {name: this.t(`${tab}.title`)}));
  }

  async addFirstPerformer(name: string) {
    await this.pressButton(this.t('performers.addFirst'));
    await this.fillField(this.t('performers.name'), name);
    await this.pressButton(this.t('common.save'));
  }

  async logPhotos(count: number) {
    await this.fillField(this.t('records.count'), String(count));
    await this.pressButton(this.t('common.save'));
  }

  async requestCode(email: string) {
    await this.fillField(this.t('signIn.email.label'), email);
    await this.pressButton(this.t('signIn.email.send'));
  }

  async runDevAction(name: string) {
    await this.pressButton('Dev panel');
    await this.pressButton(name);
    await this.getButton('Dev panel').waitFor();
  }

  async toggleDevSwitch(name: string) {
    await this.pressButton('Dev panel');
    await this.toggleSwitch(name);
    await this.pressButton('Close panel');
  }

  async downloadShareImage() {
    const download = this.page.waitForEvent('download');
    await this.pressButton(this.t('share.create'));
    return download;
  }
}

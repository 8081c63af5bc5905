import type { Locator, Page } from 'playwright-core';

import { MAX_NAME_LENGTH } from '@/domain/name';
import type { Environment, EnvironmentOptions } from '@dev/environment/environment';
import { DEFAULT_HOME } from '@dev/environment/homeDescription';
import type { AppSetup } from '@dev/environment/setUpApp';

const LONG_NAME_SUFFIX = ' in the upstairs guest room by the window';

export interface ScreenshotState {
  /** The file name, which starts with the name of its area: `home-waiting`. */
  name: string;
  /** Must start with `resetApp`. */
  prepareState: (driver: PreviewDriver) => Promise<unknown>;
}

export interface ScreenshotVariant {
  viewport: { width: number; height: number };
  usesLongNames: boolean;
  uses24HourClock: boolean;
}

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Puts the preview into a state, through the fake environment and the app's own controls. */
export class PreviewDriver {
  constructor(
    readonly page: Page,
    private readonly variant: ScreenshotVariant,
  ) {}

  /** Without `setup`, the app is a fresh install at the permission gate. */
  async resetApp(setup?: AppSetup, options: EnvironmentOptions = {}): Promise<void> {
    const { lights = [], groups = [] } = options.lights ? options : DEFAULT_HOME;
    await this.page.evaluate((input) => window.foredawnDev.resetEnvironment(input.options, input.setup), {
      options: { ...options, lights: this.adaptNames(lights), groups: this.adaptNames(groups) },
      setup: setup && {
        ...setup,
        profiles: this.adaptNames(setup.profiles),
        schedules: this.adaptNames(setup.schedules),
      },
    });
    await this.applyClockFormat();
  }

  /** Runs `change` in the browser, so it cannot use variables of the calling file; pass those as `argument`. */
  async changeEnvironment<Argument>(
    change: (environment: Environment, argument: Argument) => unknown,
    argument?: Argument,
  ): Promise<void> {
    const environment = await this.page.evaluateHandle(() => window.foredawnDev.environment);
    await environment.evaluate(change as (environment: Environment, argument: unknown) => unknown, argument);
    await environment.evaluate((current) => current.advanceClockBy(0));
    await environment.dispose();
  }

  setAlarm(time: string): Promise<void> {
    return this.changeEnvironment((environment, value) => environment.setAlarm(value), time);
  }

  /** The app is hidden meanwhile, so that no screen renders the time in between. */
  advanceClockTo(time: string): Promise<void> {
    return this.changeEnvironment(async (environment, value) => {
      environment.phone.hideApp();
      await environment.advanceClockTo(value);
      environment.phone.openApp();
    }, time);
  }

  advanceClockBy(durationMs: number): Promise<void> {
    return this.changeEnvironment((environment, value) => environment.advanceClockBy(value), durationMs);
  }

  /** Leaves the app and returns, so that it reads the system settings again. */
  resumeApp(): Promise<void> {
    return this.changeEnvironment(({ phone }) => phone.openApp().activity.returnFromSettings());
  }

  /** `name` matches a part of the accessible name. Of several matches, the last is the one on top. */
  getControl(role: ControlRole, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name }).last();
  }

  async pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
    await this.getControl(role, name).click();
    await this.advanceClockBy(0);
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.pressControl('button', name);
  }

  openTab(name: string): Promise<void> {
    return this.pressControl('tab', name);
  }

  private adaptNames<Item extends { name?: string }>(items: Item[] = []): Item[] {
    if (!this.variant.usesLongNames) return items;
    return items.map((item) =>
      item.name ? { ...item, name: (item.name + LONG_NAME_SUFFIX).slice(0, MAX_NAME_LENGTH) } : item,
    );
  }

  private async applyClockFormat(): Promise<void> {
    await this.changeEnvironment(
      ({ phone }, value) => (phone.settings.uses24HourClock = value),
      this.variant.uses24HourClock,
    );
    await this.resumeApp();
  }
}

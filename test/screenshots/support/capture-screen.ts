import type { AppWindow, LaunchOptions, Phone } from '../../browser/support/phone.ts';
import { saveScreenshot, type ScreenshotOptions } from './save-screenshot.ts';
import { DEFAULT_VARIANT, VARIANT_SETS, type Variant } from './variants.ts';
import { waitUntilSettled } from './wait-until-settled.ts';

/** Selects screenshots by `<screen>.<state>.<language>`; for example, `en$` selects English. */
const NAME_FILTER = new RegExp(process.env.SCREENSHOT_FILTER ?? '');

interface Scene extends Omit<LaunchOptions, 'language'>, ScreenshotOptions {
  /** Brings the screen into its state. It runs once for each variant, on the same server. */
  interact?: (app: AppWindow) => Promise<unknown>;
}

export interface CaptureOptions extends Scene {
  variants?: keyof typeof VARIANT_SETS;
  /** Further states of the same screen, in English. */
  states?: (keyof typeof GENERIC_STATES)[];
}

const GENERIC_STATES = {
  loading: (scene: Scene): Scene => ({
    ...scene,
    prepareNetwork: (network) => network.holdRequests('GET'),
    interact: undefined,
  }),
  error: (scene: Scene): Scene => ({
    ...scene,
    prepareNetwork: (network) => network.failRequests('GET'),
    interact: ({ page, t }) =>
      page
        .getByRole('button', { name: t('ui.actions.retry') })
        .first()
        .waitFor(),
  }),
  offline: (scene: Scene): Scene => ({
    ...scene,
    async interact(app) {
      await scene.interact?.(app);
      await waitUntilSettled(app);
      await app.network.setOffline(true);
    },
  }),
  /** Requires a scene whose `interact` opens a confirmation sheet with valid input. */
  submitting: (scene: Scene): Scene => ({
    ...scene,
    async interact(app) {
      await scene.interact?.(app);
      await app.network.holdRequests('POST');
      await app.page.getByTestId('confirm-sheet-button').click();
    },
  }),
};

/** Launches the app once for each variant and generic state, and saves a screenshot of each. */
export async function captureScreen(
  phone: Phone,
  screen: string,
  state: string,
  { variants = 'english', states = [], ...scene }: CaptureOptions = {},
): Promise<void> {
  async function captureScene(stateName: string, scene: Scene, variant: Variant) {
    const { language, colorScheme, viewport, fontScale } = variant;
    if (!NAME_FILTER.test(`${screen}.${stateName}.${language}`)) return;

    await phone.page.setViewportSize(viewport);
    await phone.page.emulateMedia({ colorScheme });
    const simulation = { fontScale, ...scene.simulation };
    const app = await phone.launchApp({ ...scene, language, simulation });
    await scene.interact?.(app);
    await saveScreenshot(app, screen, stateName, scene);
    await phone.closeApp();
  }

  for (const variant of VARIANT_SETS[variants]) {
    await captureScene(variant.colorScheme === 'dark' ? `${state}-dark` : state, scene, variant);
  }
  for (const genericState of states) {
    await captureScene(genericState, GENERIC_STATES[genericState](scene), DEFAULT_VARIANT);
  }
}

import type { AlertType } from './catalog.ts';
import type { Translator } from './i18n.ts';

/** The text of an alert, for its push message and for the inbox. */
export function describeAlert(t: Translator, alert: { type: string; parameters: unknown }) {
  const type = alert.type as AlertType;
  const replace = alert.parameters;
  // The defaults apply on a phone whose catalog is older than the server's.
  return {
    title: t(`alertMessages.${type}.title`, { replace, defaultValue: t('alerts.unknown.title') }),
    body: t(`alertMessages.${type}.body`, { replace, defaultValue: t('alerts.unknown.body') }),
  };
}

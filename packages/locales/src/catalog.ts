import type { Language } from '@chit/domain';

import * as en from './messages/en/index.ts';
import * as hi from './messages/hi/index.ts';
import * as kn from './messages/kn/index.ts';
import * as ml from './messages/ml/index.ts';
import * as ta from './messages/ta/index.ts';
import * as te from './messages/te/index.ts';

type Features = typeof en;
type SectionKey<Feature, Section extends string> =
  Feature extends Record<Section, infer Messages> ? keyof Messages : never;

/** A code exists only where a feature's `errors` section gives it a message. */
export type ErrorCode = SectionKey<Features[keyof Features], 'errors'>;
/** An alert type exists only where a feature's `alertMessages` section gives it a message. */
export type AlertType = SectionKey<Features[keyof Features], 'alertMessages'>;
/** An audit action exists only where a feature's `auditMessages` section describes it. */
export type AuditAction = SectionKey<Features[keyof Features], 'auditMessages'>;

export type Catalog = Features & {
  errors: Record<ErrorCode, string>;
  alertMessages: Record<AlertType, { title: string; body: string }>;
  auditMessages: Record<AuditAction, string>;
};

type SectionName = 'errors' | 'alertMessages' | 'auditMessages';
type FeatureMessages = Record<string, Partial<Record<SectionName, object>> & object>;

const FEATURES_BY_LANGUAGE: Record<Language, Record<string, object>> = { en, hi, ta, te, kn, ml };

function mergeSection(features: FeatureMessages, section: SectionName): object {
  const entries = Object.values(features).flatMap((feature) =>
    Object.entries(feature[section] ?? {}),
  );
  return Object.fromEntries(entries);
}

/** Returns every feature's messages, with each `SectionName` also merged at the top level. */
export function buildCatalog(language: Language): object {
  const features = FEATURES_BY_LANGUAGE[language];
  return {
    ...features,
    errors: mergeSection(features, 'errors'),
    alertMessages: mergeSection(features, 'alertMessages'),
    auditMessages: mergeSection(features, 'auditMessages'),
  };
}

import type { Report } from '../../../core/reports';
import type { Wording } from '../../../i18n';
import { typesShown } from '../words';
import { completionSection } from './completion';
import { hemoSection, peritonealSection } from './fluid';
import { pressureSection } from './pressure';
import type { Section } from './section';
import { weightSection } from './weight';
import { wellnessSection } from './wellness';

export type { Measure, Section, SectionKey } from './section';

const BY_TYPE = { hemo: [hemoSection, weightSection], peritoneal: [peritonealSection] };

export function sectionsOf(report: Report, wording: Wording): Section[] {
  const fluid = typesShown(report).flatMap((type) => BY_TYPE[type]);
  return [completionSection, pressureSection, ...fluid, wellnessSection].map((section) =>
    section(report, wording),
  );
}

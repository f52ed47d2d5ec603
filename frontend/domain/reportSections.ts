import { type Nutrient, type NutrientCode, nutrients } from './nutrients';

/** A nutrient with its own row and page. Forms, such as retinol, have neither. */
export type ReportNutrientCode = Exclude<Nutrient, { group: 'form' }>['code'];

const reportNutrients = nutrients.filter((nutrient) => nutrient.group !== 'form');

function listGroupCodes(...groups: Nutrient['group'][]): ReportNutrientCode[] {
  return reportNutrients.filter(({ group }) => groups.includes(group)).map(({ code }) => code);
}

export const REPORT_CODES = reportNutrients.map(({ code }) => code);

/** The rows of the report's cards. B12 has a card of its own. */
export const REPORT_SECTIONS = {
  macros: listGroupCodes('energy', 'macro'),
  vitamins: listGroupCodes('vitamin').filter((code) => code !== 'b12'),
  minerals: listGroupCodes('mineral'),
  lipids: listGroupCodes('lipid'),
  aminoAcids: listGroupCodes('amino_acid'),
};

export type ReportSection = keyof typeof REPORT_SECTIONS;

export const SUBSCRIBER_SECTIONS: ReportSection[] = ['minerals', 'vitamins', 'lipids', 'aminoAcids'];

export function isNutrientLocked(code: NutrientCode, user: { isSubscriber: boolean }): boolean {
  const subscriberCodes: NutrientCode[] = SUBSCRIBER_SECTIONS.flatMap((section) => REPORT_SECTIONS[section]);
  return !user.isSubscriber && subscriberCodes.includes(code);
}

import type { Language, Localised } from '../language';
import { HAZARD_TERMS, SEVERITY_TERMS } from './hazards';
import { OFFENCE_TERMS } from './offences';
import { ACT_TERMS, VICTIM_TERMS } from './people';
import { ANIMAL_TERMS, SETTING_TERMS, VEHICLE_TERMS } from './scene';
import { TIME_TERMS } from './time-of-day';

export const ATTRIBUTE_GROUPS = {
  victim: VICTIM_TERMS,
  time: TIME_TERMS,
  setting: SETTING_TERMS,
  act: { ...ACT_TERMS, ...OFFENCE_TERMS },
  vehicle: VEHICLE_TERMS,
  animal: ANIMAL_TERMS,
  hazard: HAZARD_TERMS,
  severity: SEVERITY_TERMS,
} as const;

export type AttributeGroup = keyof typeof ATTRIBUTE_GROUPS;
export type Attribute = { [Group in AttributeGroup]: keyof (typeof ATTRIBUTE_GROUPS)[Group] }[AttributeGroup];

const TERMS = new Map(
  Object.entries(ATTRIBUTE_GROUPS).flatMap(([group, terms]) =>
    Object.entries<Localised>(terms).map(
      ([code, label]) => [code, { group: group as AttributeGroup, label }] as const,
    ),
  ),
);

export function attributeGroupOf(attribute: string): AttributeGroup | undefined {
  return TERMS.get(attribute)?.group;
}

/** A publisher may bring attributes of its own, which are shown as it wrote them. */
export function attributeLabel(attribute: string, language: Language): string {
  return TERMS.get(attribute)?.label[language] ?? attribute;
}

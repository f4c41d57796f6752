/** Any tag that speaks of an allergy, in the languages that share the root. */
export const isAllergyTag = (tag: string) => /\ball?[eé]rg|allerg/i.test(tag);

export const allergyTag = (allergen: string) => `Allergy: ${allergen.trim()}`;

export const allergiesFirst = (tags: readonly string[]) => [
  ...tags.filter(isAllergyTag),
  ...tags.filter((tag) => !isAllergyTag(tag)),
];
